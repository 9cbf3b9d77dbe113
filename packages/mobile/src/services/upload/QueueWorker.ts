// Drains a queue one step at a time, with exponential backoff after a failure.
import { getErrorMessage } from '../../helpers/errors';
import type { Clock } from '../../platform/Clock';
import { startTimeout } from '../../platform/startTimeout';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { ApiError, isSessionError } from '../api/ApiError';

const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

interface ScheduledRetry {
  errorMessage: string;
  nextAttemptAt: number;
}

function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(
    MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS
  );
  const retryAfterSec = error instanceof ApiError ? error.retryAfterSec : null;
  return Math.max(backoffMs, (retryAfterSec ?? 0) * 1000);
}

export class QueueWorker {
  scheduledRetry: ScheduledRetry | null = null;
  private cancelRetry: Unsubscribe | null = null;
  private failureCount = 0;
  private isDraining = false;
  private isStepRequested = false;

  constructor(
    private readonly clock: Clock,
    /** Resolves to false if the queue had no work, and rejects to be retried. */
    private readonly processStep: () => Promise<boolean>,
    private readonly onRetryScheduled?: () => void
  ) {}

  /** Starts draining at once, and resets the backoff. */
  drainNow(): void {
    this.failureCount = 0;
    this.requestStep();
  }

  /** Starts draining unless a retry is scheduled already. */
  drainWhenDue(): void {
    if (this.scheduledRetry === null) {
      this.requestStep();
    }
  }

  private requestStep(): void {
    this.cancelRetry?.();
    this.cancelRetry = null;
    this.scheduledRetry = null;
    this.isStepRequested = true;
    if (!this.isDraining) {
      this.drainQueue();
    }
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    while (this.isStepRequested && this.scheduledRetry === null) {
      this.isStepRequested = false;
      await this.runStep();
    }
    this.isDraining = false;
  }

  private async runStep(): Promise<void> {
    try {
      const hadWork = await this.processStep();
      this.failureCount = 0;
      if (hadWork) {
        this.isStepRequested = true;
      }
    } catch (error) {
      // Without a session the queue stays idle until sign-in restarts it.
      if (!isSessionError(error)) {
        this.scheduleRetry(error);
      }
    }
  }

  private scheduleRetry(error: unknown): void {
    this.failureCount += 1;
    const delayMs = getRetryDelayMs(this.failureCount, error);
    this.cancelRetry = startTimeout(this.clock, delayMs, () =>
      this.requestStep()
    );
    this.scheduledRetry = {
      errorMessage: getErrorMessage(error),
      nextAttemptAt: this.clock.getTimeMs() + delayMs,
    };
    this.onRetryScheduled?.();
  }
}
