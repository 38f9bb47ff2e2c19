import { snackbarShown } from '../snackbar/slice';
import { reportError } from '../snackbar/thunks';
import type { AsyncAppThunk } from '../types';
import { resolveStream } from './resolveStream';

export function copyStreamUrl(filmId: string): AsyncAppThunk {
  return async (dispatch, _getState, { sharing }) => {
    try {
      const { url } = await dispatch(resolveStream(filmId));
      await sharing.copyToClipboard(url);
      dispatch(snackbarShown('URL copied'));
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}
