import { getFailure } from '@/domain/failure';
import type { FilmRecord } from '@/domain/film';
import { isMovieCurrent, listMovieQueries } from '@/domain/lookupRules';
import type { MovieRecord } from '@/domain/metadata';
import { parseExternalIds } from '@/domain/parseExternalIds';
import type { MovieDbOptions } from '@/services/movieDb/types';
import { selectMovie } from '../catalog/selectors';
import { selectFilmUserData } from '../filmUserData/slice';
import type { AsyncAppThunk } from '../types';

export interface LookupResult {
  film: FilmRecord;
  isManualMatch: boolean;
  /** Absent if the movie database has no such film. */
  movie?: MovieRecord;
}

export function lookUpFilm(
  film: FilmRecord,
  options: MovieDbOptions,
): AsyncAppThunk<LookupResult> {
  return async (dispatch, getState) => {
    const { manualMatchId } = selectFilmUserData(getState(), film.id) ?? {};
    if (manualMatchId) {
      const movie = await dispatch(loadMovie(manualMatchId, options));
      return { film, isManualMatch: true, movie };
    }
    const movie =
      (await dispatch(loadMovieByKnownId(film, options))) ??
      (await dispatch(searchMovie(film, options)));
    return { film, isManualMatch: false, movie };
  };
}

function loadMovieByKnownId(
  film: FilmRecord,
  options: MovieDbOptions,
): AsyncAppThunk<MovieRecord | undefined> {
  return async (dispatch, _getState, { movieDb }) => {
    const pathIds = parseExternalIds(film.relativePath);
    const tmdbId = film.metadataId ?? film.nfo?.tmdbId ?? pathIds.tmdbId;
    const imdbId = film.nfo?.imdbId ?? pathIds.imdbId;
    const externalId =
      tmdbId ?? (imdbId && (await movieDb.findExternalId(imdbId, options)));
    return externalId ? dispatch(loadMovie(externalId, options)) : undefined;
  };
}

function searchMovie(
  film: FilmRecord,
  options: MovieDbOptions,
): AsyncAppThunk<MovieRecord | undefined> {
  return async (dispatch, _getState, { movieDb }) => {
    for (const query of listMovieQueries(film)) {
      const [firstResult] = await movieDb.searchMovies(query, options);
      if (firstResult) {
        return dispatch(loadMovie(firstResult.externalId, options));
      }
    }
    return undefined;
  };
}

/** Returns the cached record while it is current. Resolves with undefined for an unknown `externalId`. */
export function loadMovie(
  externalId: string,
  options: MovieDbOptions,
): AsyncAppThunk<MovieRecord | undefined> {
  return async (_dispatch, getState, { movieDb }) => {
    const { language } = options;
    const cachedMovie = selectMovie(getState(), externalId);
    if (isMovieCurrent(cachedMovie, language, Date.now())) return cachedMovie;

    try {
      const details = await movieDb.fetchMovie(externalId, options);
      return { ...details, language, fetchedAt: Date.now() };
    } catch (error) {
      if (getFailure(error).kind === 'notFound') return undefined;
      throw error;
    }
  };
}
