import type { FilmRecord } from './film';
import { groupItems } from './groupItems';
import type { Metadata } from './metadata';
import { normalizeText } from './normalizeText';
import type { SortOrder } from './settings';

/** A film with the values that sorting and searching need, computed once. */
export interface LibraryEntry {
  filmId: string;
  addedAt: number;
  metadata: Metadata;
  sortTitle: string;
  /** Filled in by `getSearchText`, so that a launch does not pay for it. */
  searchText: string | undefined;
}

const SORT_NUMBER_WIDTH = 6;

export function createLibraryEntry(
  film: FilmRecord,
  metadata: Metadata,
): LibraryEntry {
  return {
    filmId: film.id,
    addedAt: film.addedAt,
    metadata,
    sortTitle: createSortTitle(metadata.title),
    searchText: undefined,
  };
}

/** Drops leading punctuation and pads numbers, so that "Rocky 2" precedes "Rocky 10". */
function createSortTitle(title: string): string {
  return normalizeText(title)
    .replace(/^[\s"'([.¡¿*#]+/, '')
    .replace(/\d+/g, digits => digits.padStart(SORT_NUMBER_WIDTH, '0'));
}

export function getSearchText(entry: LibraryEntry): string {
  if (entry.searchText === undefined) {
    const { title, year, genres, plot } = entry.metadata;
    entry.searchText = normalizeText([title, year, ...genres, plot].join(' '));
  }
  return entry.searchText;
}

export function compareTitles(a: LibraryEntry, b: LibraryEntry): number {
  if (a.sortTitle !== b.sortTitle) return a.sortTitle < b.sortTitle ? -1 : 1;
  return getYear(a) - getYear(b) || (a.filmId < b.filmId ? -1 : 1);
}

/** Reorders `entriesByTitle`, newest first. Equal values stay in title order. */
export function applySortOrder(
  entriesByTitle: LibraryEntry[],
  sortOrder: SortOrder,
): LibraryEntry[] {
  if (sortOrder === 'title') return entriesByTitle;

  // Films share few distinct years and scan times, so sorting groups is faster than sorting films.
  const groups = groupItems(
    entriesByTitle,
    sortOrder === 'year' ? getYear : entry => entry.addedAt,
  );
  return [...groups].sort(([a], [b]) => b - a).flatMap(([, group]) => group);
}

function getYear(entry: LibraryEntry): number {
  return entry.metadata.year ?? 0;
}
