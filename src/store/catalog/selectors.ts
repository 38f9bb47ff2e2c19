import { type Film, type FilmRecord, getMatchedMovieId } from '@/domain/film';
import type { FilmUserData } from '@/domain/filmUserData';
import type { MediaFormat } from '@/domain/mediaFormat';
import type { MovieRecord } from '@/domain/metadata';
import { resolveMetadata } from '@/domain/resolveMetadata';
import { selectFilmUserData } from '../filmUserData/slice';
import type { RootState } from '../types';
import { getRow, listRows, type Table } from './table';

// A film keeps its identity while its three parts do, so that a change to one
// film renders no other.
const filmCache = new WeakMap<
  FilmRecord,
  { movie?: MovieRecord; userData?: FilmUserData; film: Film }
>();

export function selectFilmRecord(
  { catalog }: RootState,
  filmId: string,
): FilmRecord | undefined {
  return getRow(catalog.films, filmId) ?? getRow(catalog.browsedFilms, filmId);
}

export function selectFilm(state: RootState, filmId: string): Film | undefined {
  const record = selectFilmRecord(state, filmId);
  if (!record) return undefined;

  const userData = selectFilmUserData(state, filmId);
  const manualMatchId = userData?.manualMatchId;
  const movie = getMatchedMovie(state.catalog.movies, record, manualMatchId);
  const cached = filmCache.get(record);
  if (cached && cached.movie === movie && cached.userData === userData) {
    return cached.film;
  }

  const film: Film = {
    ...record,
    ...userData,
    metadata: resolveMetadata(record, movie, manualMatchId !== undefined),
    highlighted: userData?.highlighted ?? false,
    watched: userData?.watched ?? false,
  };
  filmCache.set(record, { movie, userData, film });
  return film;
}

export function getMatchedMovie(
  movies: Table<MovieRecord>,
  film: FilmRecord,
  manualMatchId: string | undefined,
): MovieRecord | undefined {
  const externalId = getMatchedMovieId(film, manualMatchId);
  return externalId ? getRow(movies, externalId) : undefined;
}

export function listSourceFilms(
  films: Table<FilmRecord>,
  sourceId: string | undefined,
): FilmRecord[] {
  return listRows(films).filter(record => record.sourceId === sourceId);
}

export function selectLastSeenAt(
  state: RootState,
  sourceId: string,
): number | undefined {
  return getRow(state.catalog.lastSeenAt, sourceId);
}

export function selectMovie(
  state: RootState,
  externalId: string,
): MovieRecord | undefined {
  return getRow(state.catalog.movies, externalId);
}

export function selectMediaFormat(
  state: RootState,
  filmId: string,
): MediaFormat | undefined {
  return getRow(state.catalog.formats, filmId);
}
