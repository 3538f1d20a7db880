/** Runs a job again and again, one run at a time. The job resolves to the wait before its next run. */
export class Loop {
  private timer?: ReturnType<typeof setTimeout>;
  private dueAt = Infinity;
  private running?: Promise<void>;
  private stopped = false;

  constructor(private readonly job: () => Promise<number>) {}

  /** Runs the job within `wait` milliseconds, or that soon after the run in progress. */
  within(wait: number): void {
    if (this.stopped || Date.now() + wait >= this.dueAt) return;
    this.dueAt = Date.now() + wait;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.now(), wait);
  }

  /** Resolves once a run that starts after this call has ended. */
  async now(): Promise<void> {
    await this.running;
    if (this.stopped) return;
    return (this.running ??= this.run());
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    this.dueAt = Infinity;
    const wait = await this.job();
    this.running = undefined;
    this.within(wait);
  }
}
