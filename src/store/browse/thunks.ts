import { createFilmRecord } from '@/domain/createFilmRecord';
import { createFilmId, type FilmRecord, type ScannedFile } from '@/domain/film';
import type { DlnaSource } from '@/domain/source';
import { addSizeToPath } from '@/services/dlna/fileIdentity';
import type { DlnaListing } from '@/services/dlna/types';
import { catalogChanged, type CatalogState } from '../catalog/slice';
import { getRow } from '../catalog/table';
import { locateSourceServer } from '../sources/locateSourceServer';
import { selectSource } from '../sources/slice';
import type { AppThunk, AsyncAppThunk, RootState } from '../types';
import { browsedFilmsOpened } from './slice';

export function browseContainer(
  sourceId: string,
  containerId: string,
  signal: AbortSignal,
): AsyncAppThunk<DlnaListing> {
  return async (dispatch, getState, { dlnaClient }) => {
    const source = getDlnaSource(getState(), sourceId);
    const server = await dispatch(locateSourceServer(source, signal));
    return dlnaClient.browseContainer(server, containerId, signal);
  };
}

/** Turns `files` into films that live in memory only. Returns their ids in the same order. */
export function openBrowsedFiles(
  sourceId: string,
  files: ScannedFile[],
): AppThunk<string[]> {
  return (dispatch, getState) => {
    const source = getDlnaSource(getState(), sourceId);
    const { catalog } = getState();
    const records = files.map(file => getBrowsedRecord(catalog, source, file));
    const filmIds = records.map(film => film.id);
    dispatch(
      catalogChanged({
        browsedFilms: records
          .filter(film => !getRow(catalog.films, film.id))
          .map(film => [film.id, film]),
      }),
    );
    dispatch(browsedFilmsOpened(filmIds));
    return filmIds;
  };
}

function getBrowsedRecord(
  { films, browsedFilms }: CatalogState,
  source: DlnaSource,
  browsedFile: ScannedFile,
): FilmRecord {
  const findRecord = (file: ScannedFile): FilmRecord | undefined => {
    const filmId = createFilmId(source.id, file.relativePath);
    return getRow(films, filmId) ?? getRow(browsedFilms, filmId);
  };
  // Another container can hold a different file under the same title.
  const sameTitleRecord = findRecord(browsedFile);
  const hasCollision =
    sameTitleRecord && sameTitleRecord.sizeBytes !== browsedFile.sizeBytes;
  const file = hasCollision ? addSizeToPath(browsedFile) : browsedFile;
  return createFilmRecord(source, file, findRecord(file), Date.now());
}

function getDlnaSource(state: RootState, sourceId: string): DlnaSource {
  const source = selectSource(state, sourceId);
  if (source?.mode === 'dlna') return source;
  throw new Error(`Not a DLNA source: sourceId=${sourceId}`);
}
