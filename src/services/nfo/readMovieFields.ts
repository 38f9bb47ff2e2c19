import type { NfoFields } from '@/domain/film';
import { parseHttpUrl } from '@/domain/httpUrl';
import {
  getChildren,
  getChildTexts,
  getText,
  parseMovieElement,
  type XmlElement,
} from './movieElement';
import { parseRuntime } from './parseRuntime';

/** Returns the URL of the image file `fileName` beside the .nfo file, if there is one. */
export type ImageLocator = (fileName: string) => string | undefined;

const REPLACEMENT_CHARACTER = '\uFFFD';
const YEAR = /(?:18|19|20)\d\d/;
const TMDB_ID = /^[1-9]\d*$/;
const IMDB_ID = /^tt\d{7,}$/;

const TAG_NAMES = new Set([
  ...['title', 'plot', 'outline', 'genre', 'genres', 'runtime'],
  ...['year', 'premiered', 'releasedate'],
  ...['uniqueid', 'id', 'tmdbid', 'tmdb', 'imdbid', 'imdb'],
  ...['thumb', 'fanart'],
]);

/** Returns undefined if `xml`, which is one <movie> element, is malformed. */
export function readMovieFields(
  xml: string,
  locateImage: ImageLocator,
): NfoFields | undefined {
  const movie = parseMovieElement(xml, TAG_NAMES);
  if (!movie) return undefined;
  return {
    title: readTitle(movie),
    year: readYear(movie),
    runtimeMin: getChildTexts(movie, 'runtime').map(parseRuntime)[0],
    plot: getChildTexts(movie, 'plot', 'outline').map(unwrapLines)[0],
    genres: readGenres(movie),
    tmdbId: listIds(movie, 'tmdb').find(id => TMDB_ID.test(id)),
    imdbId: listIds(movie, 'imdb').find(id => IMDB_ID.test(id)),
    posterUrl: resolveFirstImage(listThumbs(movie, 'poster'), locateImage),
    backdropUrl: resolveFirstImage(listBackdrops(movie), locateImage),
  };
}

/** A title with undecodable bytes would replace a readable one and make the search fail. */
function readTitle(movie: XmlElement): string | undefined {
  return getChildTexts(movie, 'title')
    .map(collapseWhitespace)
    .find(title => !title.includes(REPLACEMENT_CHARACTER));
}

function readYear(movie: XmlElement): number | undefined {
  const dates = getChildTexts(movie, 'year', 'premiered', 'releasedate');
  const match = YEAR.exec(dates.join(' '));
  return match ? Number(match[0]) : undefined;
}

function readGenres(movie: XmlElement): string[] | undefined {
  const genres = [movie, ...getChildren(movie, 'genres')]
    .flatMap(parent => getChildTexts(parent, 'genre'))
    .flatMap(text => text.split(/[/,;|]/))
    .map(collapseWhitespace)
    .filter(Boolean);
  return genres.length > 0 ? [...new Set(genres)] : undefined;
}

function listIds(movie: XmlElement, provider: 'tmdb' | 'imdb'): string[] {
  const typedIds = getChildren(movie, 'uniqueid').filter(
    ({ attributes }) => attributes.type && attributes.type !== 'unknown',
  );
  const providerIds = typedIds
    .filter(({ attributes }) => attributes.type?.toLowerCase() === provider)
    .map(getText);
  // Kodi repeats its default <uniqueid> in <id>, whichever database that is from.
  const typedValues = new Set(typedIds.map(getText));
  const untypedIds = getChildTexts(movie, 'id').filter(
    id => !typedValues.has(id),
  );
  return [
    ...providerIds,
    ...getChildTexts(movie, `${provider}id`, provider),
    ...untypedIds,
  ];
}

function listThumbs(movie: XmlElement, aspect: 'poster' | 'fanart'): string[] {
  return getChildren(movie, 'thumb')
    .filter(({ attributes }) => (attributes.aspect || 'poster') === aspect)
    .map(getText);
}

function listBackdrops(movie: XmlElement): string[] {
  const references = getChildren(movie, 'fanart').flatMap(fanart => {
    const thumbs = getChildTexts(fanart, 'thumb');
    return thumbs.length > 0 ? thumbs : [getText(fanart)];
  });
  return [...references, ...listThumbs(movie, 'fanart')];
}

function resolveFirstImage(
  references: string[],
  locateImage: ImageLocator,
): string | undefined {
  for (const reference of references) {
    const url = locateImage(reference) ?? parseHttpUrl(reference)?.href;
    if (url) return url;
  }
  return undefined;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Joins the lines that an XML formatter wrapped and indented, and keeps other line breaks. */
function unwrapLines(text: string): string {
  return text
    .split(/\n(?![ \t])/)
    .map(collapseWhitespace)
    .join('\n');
}
