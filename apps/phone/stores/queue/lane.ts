import { oneAtATime, retryDelay, type Timing } from '../timing';

/** `sent` also covers a refusal: either way the lane moves on. */
export type Step = 'sent' | 'failed' | 'idle';

/** Takes steps one at a time until there is none left, backing off after a failure. */
export class Lane {
  private failures = 0;
  private backoff: ReturnType<typeof setTimeout> | undefined;
  private hurried = false;
  private stopped = false;

  constructor(
    private readonly timing: Timing,
    private readonly step: () => Promise<Step>,
  ) {}

  /** Resolves when the lane is empty, or is waiting after a failure. */
  readonly run = oneAtATime(async () => {
    if (this.hurried) {
      clearTimeout(this.backoff);
      this.backoff = undefined;
      this.hurried = false;
    }
    while (!this.stopped && !this.backoff) {
      const step = await this.step();
      this.failures = step === 'failed' ? this.failures + 1 : 0;
      if (step === 'idle') return;
      if (step === 'failed' && !this.stopped) {
        this.backoff = setTimeout(() => void this.runNow(), retryDelay(this.timing, this.failures));
      }
    }
  });

  /** Cuts short the wait after a failure. */
  runNow(): Promise<void> {
    this.hurried = true;
    return this.run();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.backoff);
  }
}
