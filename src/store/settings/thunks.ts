import { clearImageCache } from '../images/thunks';
import { clearMetadataCache } from '../lookup/cache';
import { snackbarShown } from '../snackbar/slice';
import { reportError } from '../snackbar/thunks';
import type { AppThunk } from '../types';

export function clearCaches(): AppThunk {
  return dispatch => {
    try {
      dispatch(clearImageCache());
      dispatch(clearMetadataCache());
      dispatch(snackbarShown('Cache cleared'));
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}
