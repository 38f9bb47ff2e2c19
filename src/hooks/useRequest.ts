import { useCallback, useEffect, useRef, useState } from 'react';
import { type Failure, getFailure } from '@/domain/failure';

export type RequestState<Result> =
  | { status: 'idle' }
  | { status: 'pending' }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; failure: Failure };

type Task<Result> = (signal: AbortSignal) => Promise<Result>;

interface Request<Result> {
  request: RequestState<Result>;
  /** Cancels the previous task. Resolves with the outcome, which is `idle` for a cancelled task. */
  startRequest: (task: Task<Result>) => Promise<RequestState<Result>>;
  resetRequest: () => void;
}

/** Tracks a request whose result only one component needs. Unmounting cancels it. */
export function useRequest<Result>(): Request<Result> {
  const [request, setRequest] = useState<RequestState<Result>>({
    status: 'idle',
  });
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const startRequest = useCallback(
    async (task: Task<Result>): Promise<RequestState<Result>> => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;

      setRequest({ status: 'pending' });
      const outcome = await runTask(task, signal);
      if (signal.aborted) return { status: 'idle' };
      setRequest(outcome);
      return outcome;
    },
    [],
  );

  const resetRequest = useCallback(() => {
    controllerRef.current?.abort();
    setRequest({ status: 'idle' });
  }, []);

  return { request, startRequest, resetRequest };
}

async function runTask<Result>(
  task: Task<Result>,
  signal: AbortSignal,
): Promise<RequestState<Result>> {
  try {
    return { status: 'succeeded', result: await task(signal) };
  } catch (error) {
    return { status: 'failed', failure: getFailure(error) };
  }
}
