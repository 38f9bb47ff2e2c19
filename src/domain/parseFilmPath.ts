import { createTitleKey } from './filmPath/createTitleKey';
import { joinPatterns } from './filmPath/joinPatterns';
import {
  getTextBeforeYear,
  type ParsedName,
  parseName,
} from './filmPath/parseName';
import { removePrefix } from './filmPath/removePrefix';
import { removeVideoExtension } from './videoFile';

const GENERIC_NAME_FORMS = [
  /(?:movie|film|video|download)s?|main(?: movie)?|feature|untitled/,
  /(?:cd|dvd|dis[ck]|part|title|track) ?\d{0,2}/,
  /bdmv|stream|video ts|vts \d\d \d|0\d{4}/, // The structure of a disc
  /(?=\D*(?:\d+\D+){2}\d)[a-z\d]{16,}/, // A hash
];
const GENERIC_NAME = new RegExp(`^${joinPatterns(GENERIC_NAME_FORMS)}?$`, 'i');

/** Release groups shorten the file inside a release's directory to a name such as "grp-aln". */
const ABBREVIATED_NAME = /^[a-z\d]+-[a-z\d ._-]+$/;

export interface ParsedFilmPath {
  parsedTitle: string;
  parsedYear?: number;
}

/** Reads a film's title and year from its file name, or from its directory if that says more. */
export function parseFilmPath(relativePath: string): ParsedFilmPath {
  const directoryNames = relativePath.split('/');
  const fileName = directoryNames.pop() ?? '';
  const baseName = removeVideoExtension(fileName);
  const file = parseName(baseName);
  const { title, year } =
    findFilmDirectory(directoryNames, baseName, file) ?? file;
  return {
    parsedTitle: title || getTextBeforeYear(baseName) || relativePath,
    parsedYear: year,
  };
}

/** Returns the nearest named directory, if it is the film's own and not a collection. */
function findFilmDirectory(
  directoryNames: string[],
  baseName: string,
  file: ParsedName,
): ParsedName | undefined {
  for (const directoryName of directoryNames.reverse()) {
    const directory =
      directoryName === baseName ? file : parseName(directoryName);
    if (isGeneric(directory)) continue;
    return isSameFilm(directory, file, baseName) ? directory : undefined;
  }
  return undefined;
}

function isSameFilm(
  directory: ParsedName,
  file: ParsedName,
  baseName: string,
): boolean {
  if (isGeneric(file)) return true;
  if (
    directory.hasReleaseGroup &&
    ABBREVIATED_NAME.test(removePrefix(baseName))
  ) {
    return file.year === undefined || file.year === directory.year;
  }
  if (directory.year === undefined || directory.year === file.year)
    return false;
  // In "Death Race 2000 (1975)/Death Race 2000.mkv", the file's year is part of the title.
  const fileTitle = `${file.title} ${file.year ?? ''}`;
  return createTitleKey(directory.title) === createTitleKey(fileTitle);
}

function isGeneric({ title, year }: ParsedName): boolean {
  return year === undefined && GENERIC_NAME.test(title);
}
