import type { ApiError } from '../../services/api-error';
import type { PhotoFiles } from '../../services/ports';
import type { Source } from '../cache/questions';
import type { Timing } from '../timing';
import { Lane, type Step } from './lane';
import type { Queue } from './queue';
import { sendNextPhoto } from './send-photo';
import { sendWrite } from './send-write';
import { isPhoto, isWaiting, type Write } from './write';

export type Verdict = 'saved' | 'queued' | ApiError;

interface Waiter {
  /** Whether a refusal stays under "Not saved" although the form shows it. */
  keepIfRefused: boolean;
  tell(verdict: Verdict): void;
}

interface Options {
  source: Source;
  queue: Queue;
  files: PhotoFiles;
  timing: Timing;
  /** Called when the server has taken every write that it will. */
  onSaved(): void;
}

/** Replays the queue in order. Photos have a lane of their own, so a slow one holds nothing up. */
export class Sender {
  private readonly waiters = new Map<string, Waiter>();
  private readonly writes: Lane;
  private readonly photos: Lane;
  private savedSome = false;

  constructor(private readonly options: Options) {
    const { source, queue, files, timing } = options;
    this.writes = new Lane(timing, () => this.sendNext());
    this.photos = new Lane(timing, () => sendNextPhoto(source, queue, files));
  }

  /** Resolves when nothing is left, or the server cannot take more for now. */
  async send(): Promise<void> {
    await this.sendWrites();
    await this.photos.run();
  }

  sendWrites(): Promise<void> {
    return this.writes.runNow();
  }

  /** What became of a write, or `queued` as soon as it is clear that the answer will take a while. */
  verdictOn(id: string, keepIfRefused: boolean): { verdict: Promise<Verdict>; giveUp(): void } {
    const giveUp = () => this.waiters.get(id)?.tell('queued');
    const verdict = new Promise<Verdict>((resolve) => {
      const timer = setTimeout(giveUp, this.options.timing.formWaitMs);
      const tell = (told: Verdict) => {
        clearTimeout(timer);
        this.waiters.delete(id);
        resolve(told);
      };
      this.waiters.set(id, { keepIfRefused, tell });
    });
    return { verdict, giveUp };
  }

  stop(): void {
    this.writes.stop();
    this.photos.stop();
    this.stopWaiting();
  }

  private stopWaiting(): void {
    for (const waiter of this.waiters.values()) waiter.tell('queued');
  }

  private async sendNext(): Promise<Step> {
    const { source, queue, onSaved } = this.options;
    const write = queue.writes.find((candidate) => isWaiting(candidate) && !isPhoto(candidate));
    if (!write || isPhoto(write)) {
      if (this.savedSome) onSaved();
      this.savedSome = false;
      void this.photos.run();
      return 'idle';
    }

    const error = await sendWrite(source, write);
    if (error && !error.isRefusal) {
      this.stopWaiting();
      return 'failed';
    }
    this.savedSome ||= !error;
    await (error ? this.refuse(write, error) : queue.remove([write]));
    this.waiters.get(write.id)?.tell(error ?? 'saved');
    return 'sent';
  }

  private async refuse(write: Write, error: ApiError): Promise<void> {
    const { queue } = this.options;
    const { code, message, fields } = error;
    const waiter = this.waiters.get(write.id);
    if (!waiter || waiter.keepIfRefused) {
      await queue.refuse(write, { code, message, fields });
      // A write that is now held will get no answer of its own.
      for (const [id, other] of this.waiters) if (queue.find(id)?.heldBy) other.tell('queued');
      return;
    }
    // The form still holds what was typed. It is told at once, before it can tire of waiting and close.
    const removed = queue.remove([...queue.photosOf(write), write]);
    waiter.tell(error);
    await removed;
  }
}
