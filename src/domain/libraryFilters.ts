import type { LibraryEntry } from './libraryEntry';

export interface LibraryFilters {
  highlighted?: boolean;
  unwatched?: boolean;
  downloaded?: boolean;
  unmatched?: boolean;
  genre?: string;
  /** The first year of the decade, such as 1970. */
  decade?: number;
}

export function getDecade(year: number | undefined): number | undefined {
  return year === undefined ? undefined : year - (year % 10);
}

/** Applies the filters that depend on metadata alone. */
export function filterByMetadata(
  entries: LibraryEntry[],
  { unmatched, genre, decade }: LibraryFilters,
): LibraryEntry[] {
  if (!unmatched && !genre && !decade) return entries;
  return entries.filter(
    ({ metadata }) =>
      (!unmatched || metadata.matchState === 'not_found') &&
      (!genre || metadata.genres.includes(genre)) &&
      (!decade || getDecade(metadata.year) === decade),
  );
}

export function listGenres(entries: LibraryEntry[]): string[] {
  const genres = new Set(entries.flatMap(entry => entry.metadata.genres));
  return [...genres].sort((a, b) => a.localeCompare(b));
}

export function listDecades(entries: LibraryEntry[]): number[] {
  const decades = new Set(entries.map(entry => getDecade(entry.metadata.year)));
  return [...decades]
    .filter(decade => decade !== undefined)
    .sort((a, b) => b - a);
}
