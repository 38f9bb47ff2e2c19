import { describeFailure } from '@/domain/describeFailure';
import { getFailure } from '@/domain/failure';
import type { AppThunk } from '../types';
import { snackbarShown } from './slice';

/** Tells the viewer the cause of `error`, unless the work was merely cancelled. */
export function reportError(error: unknown): AppThunk {
  return dispatch => {
    const failure = getFailure(error);
    if (failure.kind !== 'cancelled') {
      dispatch(snackbarShown(describeFailure(failure)));
    }
  };
}
