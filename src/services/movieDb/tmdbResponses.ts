import { z } from 'zod';
import type { MovieDetails, MovieSummary } from '@/domain/metadata';

const POSTER_BASE_URL = 'https://image.tmdb.org/t/p/w342';
const BACKDROP_BASE_URL = 'https://image.tmdb.org/t/p/w1280';

// TMDB writes an unknown value as null, "" or 0, or omits its key.
const summarySchema = z.object({
  id: z.number(),
  title: z.string(),
  original_title: z.string().nullish(),
  release_date: z.string().nullish(),
  overview: z.string().nullish(),
  poster_path: z.string().nullish(),
  backdrop_path: z.string().nullish(),
});

export const detailsSchema = summarySchema.extend({
  runtime: z.number().nullish(),
  genres: z.array(z.object({ name: z.string().nullish() })).nullish(),
});

export const searchSchema = z.object({ results: z.array(summarySchema) });

export const findSchema = z.object({
  movie_results: z.array(z.object({ id: z.number() })),
});

export const authenticationSchema = z.object({ success: z.literal(true) });

export type TmdbSummary = z.infer<typeof summarySchema>;
type TmdbDetails = z.infer<typeof detailsSchema>;

export function createMovieSummary(movie: TmdbSummary): MovieSummary {
  return {
    externalId: String(movie.id),
    title: movie.title || (movie.original_title ?? ''),
    year: getReleaseYear(movie),
    plot: movie.overview?.trim() ?? '',
    posterUri: createImageUrl(POSTER_BASE_URL, movie.poster_path),
    backdropUri: createImageUrl(BACKDROP_BASE_URL, movie.backdrop_path),
  };
}

export function createMovieDetails(movie: TmdbDetails): MovieDetails {
  return {
    ...createMovieSummary(movie),
    runtimeMin: movie.runtime || undefined,
    genres: movie.genres?.flatMap(({ name }) => name || []) ?? [],
  };
}

export function getReleaseYear(movie: TmdbSummary): number | undefined {
  return parseInt(movie.release_date ?? '', 10) || undefined;
}

function createImageUrl(
  baseUrl: string,
  imagePath: string | null | undefined,
): string | undefined {
  return imagePath ? baseUrl + imagePath : undefined;
}
