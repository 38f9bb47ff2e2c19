// React Native's AbortSignal has no `throwIfAborted` and no reliable `reason`.
import { ServiceError } from '@/domain/failure';
import type { Unsubscribe } from './emitter';

function createCancelledError(): ServiceError {
  return new ServiceError({ kind: 'cancelled' }, 'The signal was aborted');
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw createCancelledError();
}

/** Calls `listener` when `signal` aborts, or at once if it already has. */
export function subscribeToAbort(
  signal: AbortSignal | undefined,
  listener: () => void,
): Unsubscribe {
  if (signal?.aborted) listener();
  signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}

/** Settles as `promise` does, unless `signal` aborts first. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToAbort(signal, () =>
      reject(createCancelledError()),
    );
    promise.then(resolve, reject).finally(unsubscribe);
  });
}

export async function waitForDelay(
  delayMs: number,
  signal?: AbortSignal,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const delay = new Promise<void>(resolve => {
    timer = setTimeout(resolve, delayMs);
  });
  try {
    await rejectOnAbort(delay, signal);
  } finally {
    clearTimeout(timer);
  }
}
