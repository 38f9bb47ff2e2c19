import { createFilmRecord } from '@/domain/createFilmRecord';
import {
  createFilmId,
  type FilmRecord,
  getSourceId,
  type ScannedFile,
} from '@/domain/film';
import { findFilmMoves, parseFilmId } from '@/domain/findFilmMoves';
import type { Source } from '@/domain/source';
import { listSourceFilms } from '../catalog/selectors';
import { catalogChanged } from '../catalog/slice';
import { createDeletions, getRow, type Table } from '../catalog/table';
import { filmsMoved, selectUserDataByFilmId } from '../filmUserData/slice';
import type { AppThunk } from '../types';

interface Scan {
  source: Source;
  startedAt: number;
  /** The source's films when the scan started. */
  initialFilms: FilmRecord[];
  /** When the last complete scan ended. A film added later came from an interrupted scan. */
  lastSeenAt?: number;
}

/** Stores a partial result. It removes no film. */
export function addScannedFiles(scan: Scan, files: ScannedFile[]): AppThunk {
  return (dispatch, getState) => {
    const records = createRecords(scan, files, getState().catalog.films);
    dispatch(catalogChanged({ films: records.map(film => [film.id, film]) }));
  };
}

/** Stores the complete result, touching only the rows that differ. */
export function replaceSourceFilms(scan: Scan, files: ScannedFile[]): AppThunk {
  return (dispatch, getState) => {
    const { films } = getState().catalog;
    const records = createRecords(scan, files, films);
    const storedRecords = new Set(listSourceFilms(films, scan.source.id));
    const changedRecords = records.filter(film => !storedRecords.has(film));
    const scannedIds = new Set(records.map(film => film.id));
    const removedIds = [...storedRecords]
      .map(film => film.id)
      .filter(filmId => !scannedIds.has(filmId));

    dispatch(
      catalogChanged({
        films: [
          ...createDeletions(removedIds),
          ...changedRecords.map(film => [film.id, film] as const),
        ],
        formats: createDeletions([
          ...removedIds,
          ...changedRecords.map(film => film.id),
        ]),
        lastSeenAt: [[scan.source.id, Date.now()]],
      }),
    );
    dispatch(moveUserData(scan, records, scannedIds));
  };
}

function createRecords(
  { source, startedAt }: Scan,
  files: ScannedFile[],
  films: Table<FilmRecord>,
): FilmRecord[] {
  return files.map(file => {
    const previous = getRow(films, createFilmId(source.id, file.relativePath));
    return createFilmRecord(source, file, previous, startedAt);
  });
}

/** Gives each file that moved within the source the user data of its old path. */
function moveUserData(
  { source, initialFilms, lastSeenAt = 0 }: Scan,
  records: FilmRecord[],
  scannedIds: Set<string>,
): AppThunk {
  return (dispatch, getState) => {
    const missingIds = Object.keys(selectUserDataByFilmId(getState())).filter(
      filmId => getSourceId(filmId) === source.id && !scannedIds.has(filmId),
    );
    if (missingIds.length === 0) return;

    const initialById = new Map(initialFilms.map(film => [film.id, film]));
    const moves = findFilmMoves(
      missingIds.map(filmId => initialById.get(filmId) ?? parseFilmId(filmId)),
      records.filter(
        film => !initialById.has(film.id) || film.addedAt > lastSeenAt,
      ),
    );
    dispatch(filmsMoved(moves));
  };
}
