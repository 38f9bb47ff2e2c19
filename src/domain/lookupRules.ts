import type { FilmRecord } from './film';
import type { MovieRecord } from './metadata';

const MAX_METADATA_AGE_MS = 30 * 24 * 60 * 60_000;

export interface MovieQuery {
  title: string;
  year?: number;
}

export function isMovieCurrent(
  movie: MovieRecord | undefined,
  language: string,
  now: number,
): movie is MovieRecord {
  return (
    movie?.language === language && now - movie.fetchedAt <= MAX_METADATA_AGE_MS
  );
}

/** A film without a match is searched for again after 30 days. */
export function isSearchDue({ searchedAt }: FilmRecord, now: number): boolean {
  return searchedAt === undefined || now - searchedAt > MAX_METADATA_AGE_MS;
}

/** Returns the searches to try in order: each title with the year, then each without it. */
export function listMovieQueries(film: FilmRecord): MovieQuery[] {
  const year = film.nfo?.year ?? film.parsedYear;
  const titles = new Set([film.nfo?.title, film.parsedTitle]);
  const queries = [...titles].flatMap(title => (title ? [{ title }] : []));
  if (year === undefined) return queries;
  return [...queries.map(query => ({ ...query, year })), ...queries];
}
