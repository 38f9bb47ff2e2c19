import type { MovieQuery } from '@/domain/lookupRules';
import type { MovieDetails, MovieSummary } from '@/domain/metadata';

export interface MovieDbOptions {
  apiKey: string;
  /** A language tag such as "de-DE". */
  language: string;
  signal?: AbortSignal;
}

export interface MovieDb {
  /** The best match is first. */
  searchMovies(
    query: MovieQuery,
    options: MovieDbOptions,
  ): Promise<MovieSummary[]>;
  fetchMovie(
    externalId: string,
    options: MovieDbOptions,
  ): Promise<MovieDetails>;
  findExternalId(
    imdbId: string,
    options: MovieDbOptions,
  ): Promise<string | undefined>;
  /** Rejects with `unauthorized` if the database refuses `apiKey`. */
  validateApiKey(apiKey: string, signal?: AbortSignal): Promise<void>;
}
