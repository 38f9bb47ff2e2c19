import { removeExternalIds } from '../parseExternalIds';
import { findEdition, findReleaseTag } from './findReleaseTag';
import { findYear, isFilmYear, splitLeadingYear } from './findYear';
import { removePartSuffix } from './removePartSuffix';
import { removePrefix } from './removePrefix';
import { trimTitle } from './trimTitle';

/** File systems allow no longer name. The limit bounds the matching time for any other input. */
const MAX_NAME_LENGTH = 255;

/** "Gone+Girl+2014", but not "Romeo+Juliet". */
const FORM_ENCODED_NAME = /^(?:[^ ._+]+\+){2}/;
const RELEASE_GROUP = /-\w{3,}(?: ?\[.*\])?$/;

export interface ParsedName {
  /** Empty if the name holds only tags. */
  title: string;
  year?: number;
  /** Whether the name ends in release tags and a group, as in "Ronin.720p-GRP". */
  hasReleaseGroup: boolean;
}

/** Parses the name of a directory, or of a file without its extension. */
export function parseName(fullName: string): ParsedName {
  const name = removePartSuffix(
    removeExternalIds(fullName.slice(0, MAX_NAME_LENGTH)).trim(),
  );
  const unprefixedName = removePrefix(name);
  if (unprefixedName !== name) {
    const parsedName = splitName(unprefixedName);
    if (hasOwnTitle(parsedName)) return parsedName;
  }
  return splitName(name);
}

/** The title of a name that has no words before its tags, such as "8bit Heroes 2015". */
export function getTextBeforeYear(name: string): string {
  const text = replaceSeparators(name.slice(0, MAX_NAME_LENGTH));
  return text.slice(0, findYear(text, text.length)?.index).trim();
}

function replaceSeparators(name: string): string {
  const text = FORM_ENCODED_NAME.test(name) ? name.replaceAll('+', ' ') : name;
  return text.replace(/(?:[._\s]|%20)+/g, ' ').trim();
}

function splitName(name: string): ParsedName {
  const text = replaceSeparators(name);
  const tagIndex = findReleaseTag(text);
  const detailsIndex =
    findEdition(text.slice(0, tagIndex)) ?? tagIndex ?? text.length;
  const yearMatch = findYear(text, detailsIndex);
  const titleEnd = Math.min(detailsIndex, yearMatch?.index ?? Infinity);
  const { title, year } = yearMatch
    ? { title: text.slice(0, titleEnd), year: yearMatch.year }
    : splitLeadingYear(text.slice(0, titleEnd));

  const isReleaseName = tagIndex !== undefined;
  const isBeforeTag = titleEnd === tagIndex;
  return {
    title: trimTitle(title, { isReleaseName, isBeforeTag }),
    year,
    hasReleaseGroup: isReleaseName && RELEASE_GROUP.test(text.slice(tagIndex)),
  };
}

/** If only a year or notes follow a prefix, that prefix is the title: "[REC] (2007)". */
function hasOwnTitle({ title, year }: ParsedName): boolean {
  const isOnlyYear =
    year === undefined && isFilmYear(Number(title.replace(/[()[\]]/g, '')));
  return title !== '' && !isOnlyYear;
}
