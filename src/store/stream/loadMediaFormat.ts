import { selectFilmRecord, selectMediaFormat } from '../catalog/selectors';
import { catalogChanged } from '../catalog/slice';
import { selectScanStatus } from '../scan/slice';
import { authorizeUrl } from '../sources/credentials';
import type { AsyncAppThunk } from '../types';
import { resolveStream } from './resolveStream';

/** Caches the film's format. A failure is silent, since the format is only advice. */
export function loadMediaFormat(
  filmId: string,
  signal?: AbortSignal,
): AsyncAppThunk {
  return async (dispatch, getState, { mediaFileClient }) => {
    const film = selectFilmRecord(getState(), filmId);
    if (!film || selectMediaFormat(getState(), filmId)) return;

    // A completed scan has just confirmed the URL, which saves a Browse per swipe.
    const { isScanning, failure } = selectScanStatus(getState(), film.sourceId);
    try {
      const file = await dispatch(
        isScanning || failure
          ? resolveStream(filmId, signal)
          : authorizeUrl(film.streamUrl),
      );
      const format = await mediaFileClient.fetchMediaFormat(file, signal);
      dispatch(catalogChanged({ formats: [[filmId, format]] }));
    } catch {
      // The details omit the Format row, and the next visit tries again.
    }
  };
}
