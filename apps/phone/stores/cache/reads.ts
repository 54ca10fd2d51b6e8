import { createStore } from 'zustand/vanilla';
import { asApiError, type ApiError } from '../../services/api-error';
import { oneAtATime } from '../timing';

/** One question to the server, whose answer goes into the cache. */
export interface Read {
  key: string;
  load(): Promise<void>;
  /** Once loaded, the feeds keep it current, so it need not be asked again when the clock moves. */
  followsFeed?: boolean;
}

/** How the last try since the app started ended: null if it was answered. Absent until one has ended. */
export type Outcomes = ReadonlyMap<string, ApiError | null>;

/** Knows which reads are on show, and asks them again when their answers may have changed. */
export class Reads {
  readonly store = createStore<Outcomes>(() => new Map());
  private readonly shown = new Set<{ read: Read }>();
  private readonly running = new Map<string, { read: Read; run: () => Promise<void>; callers: number }>();

  /** Returns the way to take it off show. */
  show(read: Read): () => void {
    const showing = { read };
    this.shown.add(showing);
    if (!this.isCurrent(read) && !this.running.has(read.key)) void this.run(read);
    return () => this.shown.delete(showing);
  }

  /** Never rejects: a failure is kept as the read's outcome. */
  async run(read: Read): Promise<void> {
    const runner = this.running.get(read.key) ?? this.newRunner(read);
    runner.read = read;
    runner.callers += 1;
    await runner.run();
    runner.callers -= 1;
    if (runner.callers === 0) this.running.delete(read.key);
  }

  refreshShown(): Promise<void> {
    return this.runShown((read) => !this.isCurrent(read));
  }

  retryFailed(): Promise<void> {
    return this.runShown(({ key }) => {
      const error = this.store.getState().get(key);
      return Boolean(error && !error.isRefusal && !this.running.has(key));
    });
  }

  /** For when the feeds skipped changes: no earlier answer can be trusted. */
  startOver(): Promise<void> {
    const shownKeys = new Set([...this.shown].map(({ read }) => read.key));
    this.store.setState(new Map([...this.store.getState()].filter(([key]) => shownKeys.has(key))), true);
    return this.runShown(() => true);
  }

  private isCurrent({ key, followsFeed }: Read): boolean {
    return Boolean(followsFeed) && this.store.getState().get(key) === null;
  }

  private async runShown(test: (read: Read) => boolean): Promise<void> {
    const byKey = new Map([...this.shown].map(({ read }) => [read.key, read]));
    await Promise.all([...byKey.values()].filter(test).map((read) => this.run(read)));
  }

  private newRunner(read: Read) {
    const load = async (): Promise<void> => {
      this.settle(read.key, await runner.read.load().then(() => null, asApiError));
    };
    const runner = { read, callers: 0, run: oneAtATime(load) };
    this.running.set(read.key, runner);
    return runner;
  }

  private settle(key: string, error: ApiError | null): void {
    const outcomes = this.store.getState();
    if (outcomes.has(key) && outcomes.get(key)?.message === error?.message) return;
    this.store.setState(new Map(outcomes).set(key, error), true);
  }
}
