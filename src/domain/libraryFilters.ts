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

function getDecade(year: number | undefined): number | undefined {
  return year === undefined ? undefined : year - (year % 10);
}

/** Applies the filters that depend on metadata alone. */
export function filterByMetadata(
  entries: LibraryEntry[],
  { unmatched, genre, decade }: LibraryFilters,
): LibraryEntry[] {
  if (!unmatched && !genre && !decade) return entries;
  return entries.filter(
    entry =>
      (!unmatched || entry.metadata.matchState === 'not_found') &&
      (!genre || entry.genres.includes(genre)) &&
      (!decade || getDecade(entry.year) === decade),
  );
}

export function listGenres(entries: LibraryEntry[]): string[] {
  const genres = new Set<string>();
  for (const entry of entries) {
    for (const genre of entry.genres) genres.add(genre);
  }
  return [...genres].sort((a, b) => a.localeCompare(b));
}

export function listDecades(entries: LibraryEntry[]): number[] {
  const years = new Set(entries.map(entry => entry.year));
  const decades = new Set([...years].map(getDecade));
  return [...decades]
    .filter(decade => decade !== undefined)
    .sort((a, b) => b - a);
}
