import { subscribeToAbort } from './cancellation';

/** Runs `task` with a controller that aborts when `signal` does, and when `task` settles. */
export async function runInAbortScope<Result>(
  signal: AbortSignal | undefined,
  task: (scope: AbortController) => Promise<Result>,
): Promise<Result> {
  const scope = new AbortController();
  const unsubscribe = subscribeToAbort(signal, () => scope.abort());
  try {
    return await task(scope);
  } finally {
    unsubscribe();
    scope.abort();
  }
}
