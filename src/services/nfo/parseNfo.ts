import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import type { NfoFields } from '@/domain/film';
import { parseExternalIds } from '@/domain/parseExternalIds';
import { type ImageLocator, readMovieFields } from './readMovieFields';

const MOVIE_START_TAG = /<movie[\s>]/i;
const MOVIE_ELEMENT = /^[^]*?<\/movie\s*>/i;
const MARKUP_START = /^\s*<[?!a-z]/i;
// The `$` alternatives keep the search linear when a terminator is missing.
const COMMENT_OR_CDATA = /<!--[^]*?(?:-->|$)|<!\[CDATA\[([^]*?)(?:\]\]>|$)/g;

/** An XML declaration begins the file, so the sniffer need not read its default of 1,024 bytes. */
const MAX_DECLARATION_BYTES = 100;

/**
 * Reads an .nfo file: <movie> XML, text with a TMDB or IMDb link, or XML
 * followed by such a link. Returns undefined if it is malformed or has no field.
 */
export function parseNfo(
  bytes: Uint8Array,
  locateImage: ImageLocator = () => undefined,
): NfoFields | undefined {
  const text = legacyHookDecode(
    bytes,
    getEncoding(bytes, {
      defaultEncoding: 'utf-8',
      maxBytes: MAX_DECLARATION_BYTES,
    }),
  );
  const definedFields = Object.entries(readFields(text, locateImage)).filter(
    ([, value]) => value !== undefined,
  );
  return definedFields.length > 0
    ? Object.fromEntries(definedFields)
    : undefined;
}

function readFields(text: string, locateImage: ImageLocator): NfoFields {
  const markup = removeCommentsAndCdata(text);
  const startIndex = markup.search(MOVIE_START_TAG);
  if (startIndex === -1) {
    // A link in an HTML page or a <tvshow> file does not identify this film.
    return MARKUP_START.test(text) ? {} : parseExternalIds(text);
  }

  const xml = MOVIE_ELEMENT.exec(markup.slice(startIndex))?.[0];
  const fields = xml && readMovieFields(xml, locateImage);
  if (!fields) return {};

  const linkedIds = parseExternalIds(
    markup.slice(0, startIndex) + markup.slice(startIndex + xml.length),
  );
  return {
    ...fields,
    tmdbId: fields.tmdbId ?? linkedIds.tmdbId,
    imdbId: fields.imdbId ?? linkedIds.imdbId,
  };
}

/** Both can contain what looks like a tag. The content of CDATA remains, as escaped text. */
function removeCommentsAndCdata(text: string): string {
  return text.replace(COMMENT_OR_CDATA, (_, content: string = '') =>
    content.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
  );
}
