import { type FilmRecord, getMatchedMovieId } from './film';
import type { Metadata } from './metadata';
import { normalizeText } from './normalizeText';

/** A film with the values that sorting and searching need, computed once. */
export interface LibraryEntry {
  filmId: string;
  /** The movie that the film is matched to, whether or not it is cached. */
  externalId: string | undefined;
  addedAt: number;
  metadata: Metadata;
  // Copies of two metadata fields. A pass over all entries is faster without the indirection.
  year: number | undefined;
  genres: string[];
  sortTitle: string;
  /** Filled in by `getSearchText`, so that a launch does not pay for it. */
  searchText: string | undefined;
}

const SORT_NUMBER_WIDTH = 6;

export function createLibraryEntry(
  film: FilmRecord,
  metadata: Metadata,
  manualMatchId: string | undefined,
): LibraryEntry {
  return {
    filmId: film.id,
    externalId: getMatchedMovieId(film, manualMatchId),
    addedAt: film.addedAt,
    metadata,
    year: metadata.year,
    genres: metadata.genres,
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
