/** A search result of the movie database. */
export interface MovieSummary {
  externalId: string;
  title: string;
  year?: number;
  plot: string;
  posterUri?: string;
  backdropUri?: string;
}

export interface MovieDetails extends MovieSummary {
  runtimeMin?: number;
  genres: string[];
}

/** The movie database's details as the catalog stores them, by `externalId`. */
export interface MovieRecord extends MovieDetails {
  language: string;
  fetchedAt: number;
}

/** What the app shows for a film. See `resolveMetadata`. */
export interface Metadata {
  /** The highest-ranking source that has data for the film. */
  provider: 'moviedb' | 'fallback' | 'nfo';
  matchState: 'pending' | 'matched' | 'not_found' | 'manual';
  externalId?: string;
  title: string;
  year?: number;
  runtimeMin?: number;
  plot: string;
  genres: string[];
  posterUri?: string;
  backdropUri?: string;
}
