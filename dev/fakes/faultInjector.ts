import { type Failure, ServiceError } from '@/domain/failure';
import {
  rejectOnAbort,
  throwIfAborted,
  waitForDelay,
} from '@/services/cancellation';

/** Makes the calls of a fake slow, failing or unanswered. */
export class FaultInjector {
  private delayMs = 0;
  private failure: Failure | undefined;
  private remainingFailureCount = 0;
  private remainingAnswerCount = Infinity;

  setDelay(delayMs: number): void {
    this.delayMs = delayMs;
  }

  /** The next `callCount` calls reject with `failure`. */
  setFailure(failure: Failure, callCount = Infinity): void {
    this.failure = failure;
    this.remainingFailureCount = callCount;
  }

  /** After `callCount` more calls, no call settles unless it is cancelled. */
  hangAfter(callCount: number): void {
    this.remainingAnswerCount = callCount;
  }

  clearFaults(): void {
    this.delayMs = 0;
    this.remainingFailureCount = 0;
    this.remainingAnswerCount = Infinity;
  }

  protected async applyFaults(signal?: AbortSignal): Promise<void> {
    throwIfAborted(signal);
    this.remainingAnswerCount -= 1;
    if (this.remainingAnswerCount < 0) {
      await rejectOnAbort(new Promise(() => {}), signal);
    }
    if (this.delayMs > 0) await waitForDelay(this.delayMs, signal);
    if (this.failure && this.remainingFailureCount > 0) {
      this.remainingFailureCount -= 1;
      const message = `Injected fault: kind=${this.failure.kind}`;
      throw new ServiceError(this.failure, message);
    }
  }
}
