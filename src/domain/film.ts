import type { FilmUserData } from './filmUserData';
import type { Metadata } from './metadata';

export interface NfoFields {
  title?: string;
  year?: number;
  runtimeMin?: number;
  plot?: string;
  genres?: string[];
  tmdbId?: string;
  imdbId?: string;
  posterUrl?: string;
  backdropUrl?: string;
}

/** A video file as its source describes it. */
export interface ScannedFile {
  /** Identifies the file within its source. Decoded, in Unicode form NFC. */
  relativePath: string;
  fileName: string;
  streamUrl: string;
  mimeType: string;
  containerId?: string;
  sizeBytes?: number;
  runtimeMin?: number;
  nfo?: NfoFields;
  /** The server failed on the .nfo file, so the fields of the last scan still apply. */
  hasNfoError?: boolean;
  /** An image file beside the video, such as poster.jpg. It outranks the movie database. */
  posterUrl?: string;
  backdropUrl?: string;
  /** A DLNA server's own image. It applies only when nothing else gives a cover. */
  thumbnailUrl?: string;
}

/** A film as the catalog stores it. */
export interface FilmRecord extends ScannedFile {
  id: string;
  sourceId: string;
  parsedTitle: string;
  parsedYear?: number;
  addedAt: number;
  /** The result of the automatic lookup. A manual match is user data. */
  matchState: 'pending' | 'matched' | 'not_found';
  metadataId?: string;
  /** When a lookup last gave `not_found`. */
  searchedAt?: number;
}

/** A film as selectors return it: its record joined with its metadata and user data. */
export interface Film extends Omit<FilmRecord, 'matchState'>, FilmUserData {
  metadata: Metadata;
  highlighted: boolean;
  watched: boolean;
}

export type FilmListName = 'library' | 'continueWatching' | 'browse';

export function createFilmId(sourceId: string, relativePath: string): string {
  return `${sourceId}/${relativePath}`;
}

export function getSourceId(filmId: string): string {
  return filmId.slice(0, filmId.indexOf('/'));
}

/** The movie database id that applies to `film`. A manual match outranks the lookup's. */
export function getMatchedMovieId(
  film: FilmRecord,
  manualMatchId: string | undefined,
): string | undefined {
  return manualMatchId ?? film.metadataId;
}
