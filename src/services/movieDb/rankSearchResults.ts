import { createTitleKey } from '@/domain/filmPath/createTitleKey';
import type { MovieQuery } from '@/domain/lookupRules';
import { getReleaseYear, type TmdbSummary } from './tmdbResponses';

/** A festival premiere and the general release often fall in consecutive years. */
const MAX_YEAR_DIFFERENCE = 1;
const LOWEST_RANK = MAX_YEAR_DIFFERENCE + 1;

/** Moves the results with the title and year of `query` to the front. Otherwise TMDB's order, which favours popular films, remains. */
export function rankSearchResults(
  results: TmdbSummary[],
  query: MovieQuery,
): TmdbSummary[] {
  const queryKey = createTitleKey(query.title);

  function getRank(movie: TmdbSummary): number {
    const yearDifference =
      query.year === undefined
        ? 0
        : Math.abs(query.year - (getReleaseYear(movie) ?? Infinity));
    const isMatch =
      yearDifference <= MAX_YEAR_DIFFERENCE &&
      [movie.title, movie.original_title].some(
        title => title && createTitleKey(title) === queryKey,
      );
    return isMatch ? yearDifference : LOWEST_RANK;
  }

  return results
    .map(movie => ({ movie, rank: getRank(movie) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ movie }) => movie);
}
