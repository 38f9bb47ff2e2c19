import qs from 'qs';
import { formatTitleWithYear } from './formatting';
import type { Metadata } from './metadata';

/** Android fails to open a much longer URL, and mail apps cut its body. */
export const MAX_MAILTO_LENGTH = 100_000;

/** Formats one line per film as "Title (Year) – Runtime min – Genres". */
export function formatFilmList(films: Metadata[]): string {
  return films.map(formatFilmLine).join('\r\n');
}

function formatFilmLine(film: Metadata): string {
  const runtime = film.runtimeMin && `${film.runtimeMin} min`;
  return [formatTitleWithYear(film), runtime, film.genres.join(', ')]
    .filter(Boolean)
    .join(' – ')
    .replace(/[\r\n]+/g, ' ');
}

export function createMailtoUrl(subject: string, body: string): string {
  return `mailto:?${qs.stringify({ subject, body })}`;
}
