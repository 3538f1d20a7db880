import type { FastifyBaseLogger } from 'fastify';

/** `stopping` fires when the server shuts down: a long task should return at its next safe point. */
type Task = (stopping: AbortSignal) => Promise<unknown>;

declare module 'fastify' {
  interface FastifyInstance {
    background: Background;
  }
}

/** Work outside any request. A failure is logged, and shutdown waits for whatever is running. */
export class Background {
  private readonly jobs: { name: string; milliseconds: number; task: Task }[] = [];
  private readonly running = new Set<Promise<unknown>>();
  private readonly timers = new Set<NodeJS.Timeout>();
  private readonly stopper = new AbortController();

  constructor(private readonly log: FastifyBaseLogger) {}

  /** Runs the task at start-up, and again that long after each run has ended. */
  every(name: string, milliseconds: number, task: Task): void {
    this.jobs.push({ name, milliseconds, task });
  }

  async once(name: string, task: Task): Promise<void> {
    const run = task(this.stopper.signal).catch((err: unknown) => this.log.error({ err }, `${name} failed`));
    this.running.add(run);
    await run;
    this.running.delete(run);
  }

  start(): void {
    for (const { name, milliseconds, task } of this.jobs) {
      const repeat = async (): Promise<void> => {
        await this.once(name, task);
        if (this.stopper.signal.aborted) return;
        const timer = setTimeout(() => {
          this.timers.delete(timer);
          void repeat();
        }, milliseconds);
        this.timers.add(timer);
      };
      void repeat();
    }
  }

  /** Runs every periodic task now, for callers that drive the clock themselves. Failures are thrown. */
  async runAll(): Promise<void> {
    await Promise.all(this.running);
    for (const { task } of this.jobs) await task(this.stopper.signal);
  }

  async stop(): Promise<void> {
    this.stopper.abort();
    this.timers.forEach(clearTimeout);
    await Promise.all(this.running);
  }
}
