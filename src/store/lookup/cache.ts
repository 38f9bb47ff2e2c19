import type { FilmRecord } from '@/domain/film';
import { catalogChanged } from '../catalog/slice';
import {
  createDeletions,
  getRow,
  listKeys,
  listRows,
  type RowChange,
  type Table,
} from '../catalog/table';
import { selectManualMatchIds } from '../filmUserData/selectors';
import type { AppThunk } from '../types';
import type { LookupResult } from './lookUpFilm';
import { lookupsRequested } from './slice';

type Match = Pick<FilmRecord, 'matchState' | 'metadataId' | 'searchedAt'>;

export function storeLookupResults(results: LookupResult[]): AppThunk {
  return (dispatch, getState) => {
    const { films, browsedFilms } = getState().catalog;
    const movies = results.flatMap(({ movie }) => movie ?? []);
    dispatch(
      catalogChanged({
        films: createMatchChanges(films, results),
        browsedFilms: createMatchChanges(browsedFilms, results),
        movies: movies.map(movie => [movie.externalId, movie]),
      }),
    );
  };
}

/** Skips the films that a scan changed or removed during their lookup. */
function createMatchChanges(
  films: Table<FilmRecord>,
  results: LookupResult[],
): RowChange<FilmRecord>[] {
  return results
    .filter(({ isManualMatch }) => !isManualMatch)
    .filter(({ film }) => getRow(films, film.id) === film)
    .map(({ film, movie }) =>
      createMatchChange(
        film,
        movie
          ? { matchState: 'matched', metadataId: movie.externalId }
          : { matchState: 'not_found', searchedAt: Date.now() },
      ),
    );
}

function createMatchChange(
  film: FilmRecord,
  { matchState, metadataId, searchedAt }: Match,
): RowChange<FilmRecord> {
  return [film.id, { ...film, matchState, metadataId, searchedAt }];
}

/** Manual matches are user data, so they remain, and their details are fetched again. */
export function clearMetadataCache(): AppThunk {
  return (dispatch, getState) => {
    const { films, movies, formats } = getState().catalog;
    dispatch(
      catalogChanged({
        films: listRows(films).map(film =>
          createMatchChange(film, { matchState: 'pending' }),
        ),
        movies: createDeletions(listKeys(movies)),
        formats: createDeletions(listKeys(formats)),
      }),
    );
    dispatch(lookupsRequested());
  };
}

export function deleteUnusedMovies(): AppThunk {
  return (dispatch, getState) => {
    const { films, movies } = getState().catalog;
    const usedIds = new Set([
      ...listRows(films).map(film => film.metadataId),
      ...Object.values(selectManualMatchIds(getState())),
    ]);
    const unusedIds = listKeys(movies).filter(id => !usedIds.has(id));
    dispatch(catalogChanged({ movies: createDeletions(unusedIds) }));
  };
}
