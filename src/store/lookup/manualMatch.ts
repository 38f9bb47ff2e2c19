import { ServiceError } from '@/domain/failure';
import type { MovieSummary } from '@/domain/metadata';
import { catalogChanged } from '../catalog/slice';
import { filmUserDataChanged } from '../filmUserData/slice';
import type { AppThunk, AsyncAppThunk } from '../types';
import { readMovieDbOptions } from './apiKey';
import { loadMovie } from './lookUpFilm';
import { lookupsRequested } from './slice';

const TITLE_WITH_YEAR = /^(.*\S)\s+\(?((?:19|20)\d\d)\)?$/;

/** A trailing number in `text` is tried as the year ("Dune 1984"), then as part of the title ("Blade Runner 2049"). */
export function searchMovies(
  text: string,
  signal?: AbortSignal,
): AsyncAppThunk<MovieSummary[]> {
  return async (dispatch, _getState, { movieDb }) => {
    const options = await dispatch(readMovieDbOptions(signal));
    const [, title, year] = TITLE_WITH_YEAR.exec(text.trim()) ?? [];
    if (title) {
      const query = { title, year: Number(year) };
      const results = await movieDb.searchMovies(query, options);
      if (results.length > 0) return results;
    }
    return movieDb.searchMovies({ title: text.trim() }, options);
  };
}

/** Fetches the details first, so that a failure leaves the film as it was. */
export function setManualMatch(
  filmId: string,
  externalId: string,
  signal?: AbortSignal,
): AsyncAppThunk {
  return async dispatch => {
    const options = await dispatch(readMovieDbOptions(signal));
    const movie = await dispatch(loadMovie(externalId, options));
    if (!movie) {
      const message = `No such movie: externalId=${externalId}`;
      throw new ServiceError({ kind: 'notFound' }, message);
    }
    dispatch(catalogChanged({ movies: [[externalId, movie]] }));
    dispatch(
      filmUserDataChanged({ filmId, changes: { manualMatchId: externalId } }),
    );
  };
}

export function undoManualMatch(filmId: string): AppThunk {
  return dispatch => {
    dispatch(
      filmUserDataChanged({ filmId, changes: { manualMatchId: undefined } }),
    );
    dispatch(lookupsRequested());
  };
}
