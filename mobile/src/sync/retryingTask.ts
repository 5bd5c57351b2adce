import { Mutex } from 'async-mutex';

import { ConnectionError } from '@/services/errors';

import { getRetryDelayMs } from './backoff';

/** Runs `work` one attempt at a time while `canRun` holds, and retries failures with backoff. */
export class RetryingTask {
  private readonly mutex = new Mutex();
  private queuedAttempt?: Promise<void>;
  private controller?: AbortController;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(
    private readonly work: (signal: AbortSignal) => Promise<void>,
    private readonly canRun: () => boolean,
  ) {}

  /** Settles with an attempt that starts after this call. Concurrent callers share it. */
  runNow(): Promise<void> {
    this.queuedAttempt ??= this.mutex.runExclusive(() => {
      this.queuedAttempt = undefined;
      return this.runAttempt();
    });
    return this.queuedAttempt;
  }

  /** Starts an attempt in the background, unless a retry is already waiting for its delay. */
  requestRun(): void {
    if (this.retryTimer === undefined && this.canRun()) {
      // runAttempt has scheduled the retry of a failure.
      this.runNow().catch(() => undefined);
    }
  }

  resetBackoff(): void {
    this.clearRetryTimer();
    this.failureCount = 0;
  }

  /** Aborts the running attempt, which is not retried. */
  cancelRun(): void {
    this.resetBackoff();
    this.controller?.abort();
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private async runAttempt(): Promise<void> {
    this.clearRetryTimer();
    if (!this.canRun()) {
      throw new ConnectionError('task is paused: canRun returned false');
    }
    this.controller = new AbortController();
    const { signal } = this.controller;
    try {
      await this.work(signal);
      this.failureCount = 0;
    } catch (error) {
      if (!signal.aborted) {
        this.scheduleRetry();
      }
      throw error;
    }
  }

  private scheduleRetry(): void {
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => {
      this.clearRetryTimer();
      this.requestRun();
    }, getRetryDelayMs(this.failureCount));
  }

  private clearRetryTimer(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }
}
