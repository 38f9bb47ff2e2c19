import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import { rejectOnAbort } from '@/services/cancellation';
import { storeClosed } from './app/slice';
import type { AsyncAppThunk } from './types';

/**
 * Runs `task` until an action satisfies `isCancelAction` or the store closes.
 * Either one aborts the task's signal and rejects with `cancelled`.
 */
export function runCancellable<Result>(
  isCancelAction: (action: UnknownAction) => boolean,
  task: (signal: AbortSignal) => Promise<Result>,
): AsyncAppThunk<Result> {
  return async dispatch => {
    const controller = new AbortController();
    const removeListener = dispatch(
      addListener({
        predicate: action =>
          isCancelAction(action) || storeClosed.match(action),
        effect: () => controller.abort(),
      }),
    );
    try {
      return await rejectOnAbort(task(controller.signal), controller.signal);
    } finally {
      removeListener();
    }
  };
}
