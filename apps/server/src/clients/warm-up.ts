import type { Api } from '../http/api';
import { directoryOf } from './directory';

const MOST = { businesses: 20, clients: 50_000 };

/** Reads the clients of the businesses that worked last as the server starts, so that no search waits for that. */
export function warmUpSearch({ app, services: { database, logError } }: Api): void {
  let isClosing = false;
  let warming: Promise<void> | undefined;

  async function warmUp() {
    const latest = database.reader.selectFrom('businesses').select('id').orderBy('clock', 'desc');
    let held = 0;
    for (const { id } of await latest.limit(MOST.businesses).execute()) {
      if (isClosing || held >= MOST.clients) return;
      held += (await directoryOf(await database.read(id))).entriesByName().length;
    }
  }

  app.addHook('onReady', async () => {
    warming = warmUp().catch((error: unknown) => logError('reading clients', error));
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    await warming;
  });
}
