import { ProblemError } from '@/services/api/errors';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Runs one operation at a time, merges the requests made meanwhile into one more run, and retries with backoff. */
export class RetryingTask {
  private currentRun: Promise<void> = Promise.resolve();
  private nextRun: Promise<void> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(
    private readonly operation: () => Promise<void>,
    /** Called after each run, with its error or null. */
    private readonly onSettled: (error: unknown) => void,
  ) {}

  /** Resolves, and never rejects, once a run that started after this call has ended. */
  requestRun(): Promise<void> {
    this.nextRun ??= this.currentRun.then(() => {
      this.nextRun = undefined;
      this.currentRun = this.runOperation();
      return this.currentRun;
    });
    return this.nextRun;
  }

  /** Resolves once the current run has ended. */
  stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    return this.currentRun;
  }

  private async runOperation(): Promise<void> {
    if (this.isStopped) return;
    clearTimeout(this.retryTimer);
    try {
      await this.operation();
      this.failureCount = 0;
      this.onSettled(null);
    } catch (error) {
      this.onSettled(error);
      if (!this.isStopped) this.scheduleRetry(error instanceof ProblemError ? error.retryAfterMs : 0);
    }
  }

  private scheduleRetry(minimumDelayMs: number): void {
    const backoffMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** this.failureCount);
    this.failureCount += 1;
    // The jitter spreads a site's phones out after an outage.
    const delayMs = Math.max(minimumDelayMs, backoffMs * (0.5 + Math.random() / 2));
    this.retryTimer = setTimeout(() => this.requestRun(), delayMs);
  }
}
