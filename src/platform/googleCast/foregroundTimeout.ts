// iOS suspends a Cast session while the app is in the background, so the
// timeouts in this file count foreground time only.
import { AppState } from 'react-native';
import { ServiceError } from '@/domain/failure';
import { throwIfAborted, waitForDelay } from '@/services/cancellation';

const TICK_INTERVAL_MS = 250;

/** Returns the function that clears the timeout. */
export function setForegroundTimeout(
  onTimeout: () => void,
  timeoutMs: number,
): () => void {
  let elapsedMs = 0;
  const timer = setInterval(() => {
    if (AppState.currentState === 'active') elapsedMs += TICK_INTERVAL_MS;
    if (elapsedMs < timeoutMs) return;
    clearInterval(timer);
    onTimeout();
  }, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Settles as `promise` does, or rejects with `receiverUnreachable` after `timeoutMs`. */
export function rejectOnTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const clearTimer = setForegroundTimeout(
      () =>
        reject(
          new ServiceError(
            { kind: 'receiverUnreachable' },
            `The Cast request timed out: timeoutMs=${timeoutMs}`,
          ),
        ),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(clearTimer);
  });
}

/** Resolves with the first truthy result of `getValue`, or with its falsy result after `timeoutMs`. */
export async function pollUntilTruthy<Value>(
  getValue: () => Promise<Value>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<Value> {
  let hasTimedOut = false;
  const clearTimer = setForegroundTimeout(() => {
    hasTimedOut = true;
  }, timeoutMs);
  try {
    throwIfAborted(signal);
    let value = await getValue();
    while (!value && !hasTimedOut) {
      await waitForDelay(TICK_INTERVAL_MS, signal);
      value = await getValue();
    }
    return value;
  } finally {
    clearTimer();
  }
}
