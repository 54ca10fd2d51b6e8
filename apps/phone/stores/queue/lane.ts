import { oneAtATime, retryDelay, type Timing } from '../timing';

/** `sent` also covers a refusal: either way the lane moves on. */
export type Step = 'sent' | 'failed' | 'idle';

/** Takes steps one at a time until there is none left, backing off after a failure. */
export class Lane {
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  constructor(
    private readonly timing: Timing,
    private readonly step: () => Promise<Step>,
  ) {}

  /** Resolves when the lane is empty or has met a failure. */
  readonly run = oneAtATime(async () => {
    while (!this.stopped) {
      clearTimeout(this.timer);
      const step = await this.step();
      this.failures = step === 'failed' ? this.failures + 1 : 0;
      if (step === 'sent') continue;
      if (step === 'failed' && !this.stopped) {
        this.timer = setTimeout(this.run, retryDelay(this.timing, this.failures));
      }
      return;
    }
  });

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }
}
