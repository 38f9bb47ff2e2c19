import type { FilmRecord, NfoFields } from './film';
import type { Metadata, MovieRecord } from './metadata';

/**
 * Applies the precedence rule field by field: a manual match, then the .nfo
 * file and local artwork, then the movie database, then the file itself.
 */
export function resolveMetadata(
  film: FilmRecord,
  movie: MovieRecord | undefined,
  isManualMatch: boolean,
): Metadata {
  const { nfo } = film;
  const manual = isManualMatch ? movie : undefined;
  const matchState = isManualMatch ? 'manual' : film.matchState;
  const fallbackTitle =
    matchState === 'not_found' ? film.fileName : film.parsedTitle;

  return {
    provider: getProvider(manual, nfo, movie),
    matchState,
    externalId: movie?.externalId,
    title: manual?.title || nfo?.title || movie?.title || fallbackTitle,
    year: manual?.year ?? nfo?.year ?? movie?.year ?? film.parsedYear,
    runtimeMin:
      manual?.runtimeMin ??
      nfo?.runtimeMin ??
      movie?.runtimeMin ??
      film.runtimeMin,
    plot: manual?.plot || nfo?.plot || movie?.plot || '',
    genres: getGenres(manual) ?? getGenres(nfo) ?? getGenres(movie) ?? [],
    posterUri:
      manual?.posterUri ??
      film.posterUrl ??
      movie?.posterUri ??
      nfo?.posterUrl ??
      film.thumbnailUrl,
    backdropUri:
      manual?.backdropUri ??
      film.backdropUrl ??
      movie?.backdropUri ??
      nfo?.backdropUrl,
  };
}

function getProvider(
  manual: MovieRecord | undefined,
  nfo: NfoFields | undefined,
  movie: MovieRecord | undefined,
): Metadata['provider'] {
  if (nfo && !manual) return 'nfo';
  return movie ? 'moviedb' : 'fallback';
}

function getGenres(
  fields: { genres?: string[] } | undefined,
): string[] | undefined {
  return fields?.genres?.length ? fields.genres : undefined;
}

/** Tells whether neither the movie database nor an .nfo file knows the film. */
export function isUnidentified({ matchState, provider }: Metadata): boolean {
  return matchState === 'not_found' && provider === 'fallback';
}
