import type { PlaybackItem } from '@/domain/playbackItem';
import { shareLocalFile } from '../downloads/thunks';
import { snackbarShown } from '../snackbar/slice';
import { reportError } from '../snackbar/thunks';
import { resolveStream } from '../stream/resolveStream';
import type { AsyncAppThunk } from '../types';

const VLC_STREAM_URL = 'vlc-x-callback://x-callback-url/stream?url=';

export function openInVlc({ filmId, localPath }: PlaybackItem): AsyncAppThunk {
  return async (dispatch, _getState, { sharing }) => {
    // VLC cannot read this app's files, so a download goes through the share sheet.
    if (localPath) return dispatch(shareLocalFile(localPath));

    try {
      const { url } = await dispatch(resolveStream(filmId));
      if (!(await sharing.openUrl(VLC_STREAM_URL + encodeURIComponent(url)))) {
        dispatch(snackbarShown('Install VLC from the App Store first.'));
      }
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}
