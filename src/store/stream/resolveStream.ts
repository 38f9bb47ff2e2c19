import { ServiceError } from '@/domain/failure';
import type { FilmRecord } from '@/domain/film';
import { type DlnaSource, hasLibrary } from '@/domain/source';
import { confirmFile } from '@/services/dlna/confirmFile';
import { scanPinnedContainer } from '@/services/dlna/scanPinnedContainer';
import type { RemoteFile } from '@/services/http/types';
import { selectIsOffline } from '../app/slice';
import { selectFilmRecord } from '../catalog/selectors';
import { rescanSource } from '../scan/thunks';
import { authorizeUrl } from '../sources/credentials';
import { locateSourceServer } from '../sources/locateSourceServer';
import { selectSource } from '../sources/slice';
import type { AsyncAppThunk } from '../types';

/** Returns the current address of the film's file, with its credentials if it needs any. */
export function resolveStream(
  filmId: string | undefined,
  signal?: AbortSignal,
): AsyncAppThunk<RemoteFile> {
  return async (dispatch, getState) => {
    const film = filmId && selectFilmRecord(getState(), filmId);
    if (!film) {
      const message = `The catalog has no such film: filmId=${filmId}`;
      throw new ServiceError({ kind: 'filmNotInLibrary' }, message);
    }

    const source = selectSource(getState(), film.sourceId);
    if (source?.mode !== 'dlna') {
      return dispatch(authorizeUrl(film.streamUrl));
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
      const { files } = await scanPinnedContainer(dlnaClient, server, source, {
        signal,
      });
      file = files.find(
        ({ relativePath }) => relativePath === film.relativePath,
      );
      // The other films' URLs are stale too.
      void dispatch(rescanSource(source.id, { isSilent: true }));
    }
    if (file) return file.streamUrl;
    const message = `The server has no such film: filmId=${film.id}`;
    throw new ServiceError({ kind: 'filmMissing' }, message);
  };
}
