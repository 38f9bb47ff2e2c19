import { removeVideoExtension } from './videoFile';

export interface ParsedFilmPath {
  parsedTitle: string;
  parsedYear?: number;
}

export function parseFilmPath(relativePath: string): ParsedFilmPath {
  const fileName = relativePath.slice(relativePath.lastIndexOf('/') + 1);
  const name = removeVideoExtension(fileName).replace(/[._]/g, ' ').trim();
  const [, title, year] = /^(.+) \(?((?:19|20)\d\d)\b/.exec(name) ?? [];
  return title && Number(year) <= new Date().getFullYear() + 1
    ? { parsedTitle: title, parsedYear: Number(year) }
    : { parsedTitle: name };
}
