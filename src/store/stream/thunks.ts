import { ServiceError } from '@/domain/failure';
import type { FilmRecord } from '@/domain/film';
import { type DlnaSource, hasLibrary } from '@/domain/source';
import { confirmFile } from '@/services/dlna/confirmFile';
import type { RemoteFile } from '@/services/http/types';
import { selectIsOffline } from '../app/slice';
import { selectFilmRecord, selectMediaFormat } from '../catalog/selectors';
import { catalogChanged } from '../catalog/slice';
import { selectScanStatus } from '../scan/slice';
import { rescanSource } from '../scan/thunks';
import { snackbarShown } from '../snackbar/slice';
import { reportError } from '../snackbar/thunks';
import { createRemoteFile } from '../sources/credentials';
import { locateSourceServer } from '../sources/locateSourceServer';
import { selectSource } from '../sources/slice';
import type { AsyncAppThunk } from '../types';

/** Returns the current address of the film's file, with its credentials if it needs any. */
export function resolveStream(
  filmId: string,
  signal?: AbortSignal,
): AsyncAppThunk<RemoteFile> {
  return async (dispatch, getState) => {
    const film = selectFilmRecord(getState(), filmId);
    if (!film) throw createFilmMissingError(filmId);

    const source = selectSource(getState(), film.sourceId);
    if (source?.mode !== 'dlna') {
      return dispatch(createRemoteFile(film.streamUrl));
    }
    const url = await dispatch(confirmDlnaStreamUrl(source, film, signal));
    return { url, headers: {} };
  };
}

/** After a database rebuild, a DLNA server serves other films under the old URLs. */
function confirmDlnaStreamUrl(
  source: DlnaSource,
  film: FilmRecord,
  signal?: AbortSignal,
): AsyncAppThunk<string> {
  return async (dispatch, getState, { dlnaClient }) => {
    if (selectIsOffline(getState())) {
      throw new ServiceError({ kind: 'offline' }, 'No network connection');
    }
    const server = await dispatch(locateSourceServer(source, signal));
    let file = await confirmFile(dlnaClient, server, film, signal);
    if (!file && hasLibrary(source)) {
      await dispatch(rescanSource(source.id, { isSilent: true }));
      const rescannedFilm = selectFilmRecord(getState(), film.id) ?? film;
      file = await confirmFile(dlnaClient, server, rescannedFilm, signal);
    }
    if (!file) throw createFilmMissingError(film.id);
    return file.streamUrl;
  };
}

function createFilmMissingError(filmId: string): ServiceError {
  return new ServiceError(
    { kind: 'filmMissing' },
    `The source has no such film: filmId=${filmId}`,
  );
}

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
          : createRemoteFile(film.streamUrl),
      );
      const format = await mediaFileClient.fetchMediaFormat(file, signal);
      dispatch(catalogChanged({ formats: [[filmId, format]] }));
    } catch {
      // The details omit the Format row, and the next visit tries again.
    }
  };
}
