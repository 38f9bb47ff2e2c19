import { createFilmRecord } from '@/domain/createFilmRecord';
import { type FilmRecord, getSourceId, type ScannedFile } from '@/domain/film';
import { findFilmMoves, parseFilmId } from '@/domain/findFilmMoves';
import type { Source } from '@/domain/source';
import { listSourceFilms } from '../catalog/selectors';
import { catalogChanged } from '../catalog/slice';
import { createDeletions, getRow, type RowChange } from '../catalog/table';
import { selectDownloads } from '../downloads/selectors';
import { filmsMoved, selectUserDataByFilmId } from '../filmUserData/slice';
import type { AppThunk } from '../types';

interface Scan {
  source: Source;
  startedAt: number;
  /** Whether the source had no films when the scan started. */
  isFirstScan: boolean;
  /** When the source's previous complete scan ended. */
  lastSeenAt?: number;
}

/** Stores a partial result of a first scan. */
export function addScannedFiles(
  { source, startedAt }: Scan,
  files: ScannedFile[],
): AppThunk {
  return dispatch => {
    const films = files.map(file =>
      createFilmRecord(source, file, undefined, startedAt),
    );
    dispatch(catalogChanged({ films: films.map(film => [film.id, film]) }));
  };
}

/** Stores the complete result, touching only the rows that differ. */
export function replaceSourceFilms(scan: Scan, files: ScannedFile[]): AppThunk {
  return (dispatch, getState) => {
    const { source, startedAt, isFirstScan, lastSeenAt = 0 } = scan;
    const storedFilms = listSourceFilms(getState().catalog.films, source.id);
    const unseenFilms = new Map(
      storedFilms.map(film => [film.relativePath, film]),
    );
    const changes: RowChange<FilmRecord>[] = [];
    const addedFilms: FilmRecord[] = [];

    for (const file of files) {
      const previous = unseenFilms.get(file.relativePath);
      unseenFilms.delete(file.relativePath);
      const film = createFilmRecord(source, file, previous, startedAt);
      if (film !== previous) changes.push([film.id, film]);
      // A stored film that is newer than lastSeenAt came from an interrupted scan.
      if (isFirstScan || !previous || film.addedAt > lastSeenAt) {
        addedFilms.push(film);
      }
    }
    for (const film of unseenFilms.values()) changes.push([film.id, undefined]);

    dispatch(
      catalogChanged({
        films: changes,
        formats: createDeletions(changes.map(([filmId]) => filmId)),
        lastSeenAt: [[source.id, Date.now()]],
      }),
    );
    dispatch(moveUserData(source.id, addedFilms, [...unseenFilms.values()]));
  };
}

/** Gives each file that moved within the source the user data and the download of its old path. */
function moveUserData(
  sourceId: string,
  addedFilms: FilmRecord[],
  removedFilms: FilmRecord[],
): AppThunk {
  return (dispatch, getState) => {
    if (addedFilms.length === 0) return;

    const { films } = getState().catalog;
    const removedById = new Map(removedFilms.map(film => [film.id, film]));
    const referencedFilmIds = new Set([
      ...Object.keys(selectUserDataByFilmId(getState())),
      ...selectDownloads(getState()).map(download => download.filmId),
    ]);
    const missingFilms = [...referencedFilmIds]
      .filter(
        filmId => getSourceId(filmId) === sourceId && !getRow(films, filmId),
      )
      .map(filmId => removedById.get(filmId) ?? parseFilmId(filmId));
    dispatch(filmsMoved(findFilmMoves(missingFilms, addedFilms)));
  };
}
