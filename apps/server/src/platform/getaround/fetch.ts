// Works through the queue of requests. It changes no business data.
import { Scope } from '../../db/scope';
import type { Services } from '../../services';
import type { UnreadableRental } from '../rental';
import { GetaroundClient, PlatformFailure, THROTTLED } from './client';
import { sharedPace } from './pace';
import { takeReply } from './take-reply';
import { nextTask, noteFailure, STAGE } from './tasks';

interface Fetching {
  token: string;
  /** Ends the fetch early, which is not a failure. */
  signal: AbortSignal;
  lastStage: number;
  thorough: boolean;
}

export interface Fetched {
  answered: boolean;
  setAside: UnreadableRental[];
}

/** Throws `PlatformFailure`. */
export async function fetchQueued(
  services: Services,
  { business }: Scope,
  fetching: Fetching,
): Promise<Fetched> {
  const { database, settings } = services;
  const { token, signal, lastStage, thorough } = fetching;
  const pace = sharedPace(database.writer, settings.GETAROUND_RATE_PER_MIN);
  const client = new GetaroundClient({ baseUrl: settings.GETAROUND_URL, token, pace, signal });
  const fetched: Fetched = { answered: false, setAside: [] };

  while (!signal.aborted) {
    const task = await nextTask(new Scope(database.reader, business, database.now(), null), lastStage);
    if (!task) break;
    try {
      const reply = await client.get(task.address, task.stage >= STAGE.historyList);
      await database.writeUnseen(business.id, (tx) => takeReply({ tx, task, reply, thorough }));
      fetched.answered = true;
    } catch (error) {
      if (!(error instanceof PlatformFailure)) {
        if (signal.aborted) break;
        throw error;
      }
      if (error.tokenRefused || client.throttled) throw error;
      if (!(await database.writeUnseen(business.id, (tx) => noteFailure(tx, task)))) throw error;
      const reason = `Getaround keeps failing on ${task.address}. The next sync will try it again.`;
      fetched.setAside.push({ externalId: task.rentalId ?? `${task.kind} ${task.subject}`, reason });
    }
  }
  if (client.throttled && !fetched.answered) throw new PlatformFailure(THROTTLED);
  return fetched;
}
