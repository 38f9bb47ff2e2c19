export interface ExternalIds {
  tmdbId?: string;
  imdbId?: string;
}

// Radarr writes the id 0 for a film that it has not identified.
const TMDB_ID =
  /(?:(?:^|[^a-z])tmdb(?:id)?[-=]|themoviedb\.org\/movie\/)([1-9]\d*)/gi;
const IMDB_ID = /(?:^|[^a-z\d])(tt\d{7,10})(?![a-z\d])/gi;
const ID_TAG = /tmdb(?:id)?[-=]\d+|(?:imdb(?:id)?[-=])?tt\d{7,10}/gi;

/** Finds ids in the forms `{tmdb-348}`, `[tmdbid=348]` and `tt0078748`, and in the URLs of both sites. */
export function parseExternalIds(text: string): ExternalIds {
  return {
    tmdbId: findLastCapture(text, TMDB_ID),
    imdbId: findLastCapture(text, IMDB_ID)?.toLowerCase(),
  };
}

/** Leaves the brackets around an id in place. */
export function removeExternalIds(text: string): string {
  return text.replace(ID_TAG, '');
}

/** In a path, the id in the file name outranks the id of a directory. */
function findLastCapture(text: string, pattern: RegExp): string | undefined {
  return [...text.matchAll(pattern)].at(-1)?.[1];
}
