import { createTitleKey } from './filmPath/createTitleKey';
import { type ParsedFilmPath, parseFilmPath } from './parseFilmPath';
import { removeVideoExtension } from './videoFile';

/** "sample", "Alien-trailer": no film has such a name. */
const PREVIEW_NAME = /(^|- ?)(sample|trailer|teaser)$/i;

const EXTRA_NAMES = [
  /(^|[ ._([-])(sample|trailer|teaser)$/i,
  /^sample[._-]/i,
  /(^|[ ._-])(behind.?the.?scenes|bloopers|deleted.?scenes?|featurette|making.?of|outtakes)$/i,
];
const EXTRAS_DIRECTORY_NAME =
  /^(backdrops|behind.?the.?scenes|bonus(.?features)?|deleted.?scenes|extras?|featurettes?|samples?|special.?features|trailers?)$/i;

// A film ("the-big-short") or a category ("Shorts") can also have one of these names.
const AMBIGUOUS_NAME =
  /(^|- ?)(clip|deleted|extras?|interview|other|scene|short)$|^(the.)?making.of[ ._-]/i;
const AMBIGUOUS_DIRECTORY_NAME = /^(clips|interviews|others?|scenes|shorts)$/i;

/** What can follow the kind of an extra, as in "Trailer 2 (1080p)". */
const NUMBER_AND_RESOLUTION = /([ ._-]?\d\d?)?([ ._([-]{1,3}\d{3,4}p)?[)\]]?$/;
const BRACKETED_YEAR = /[([]\d{4}[)\]]/;

/** Tells whether `fileName` is named like a sample, a trailer or an extra. */
export function isExtraFileName(fileName: string): boolean {
  const name = removeSuffixes(fileName);
  return EXTRA_NAMES.some(pattern => pattern.test(name));
}

/**
 * Returns the names of the entries in the subdirectory `directoryName` that are
 * a film's samples, trailers and extras. The less certain it is that the
 * subdirectory belongs to one film, the fewer names count. The rule does not
 * apply to the source's root directory.
 */
export function findExtras(
  directoryName: string,
  videoFileNames: string[],
  subdirectoryNames: string[],
): Set<string> {
  const extraNames = [
    ...videoFileNames.filter(isExtraFileName),
    ...subdirectoryNames.filter(name => EXTRAS_DIRECTORY_NAME.test(name)),
  ];
  const candidateNames = new Set([
    ...extraNames,
    ...videoFileNames.filter(isAmbiguousFileName),
    ...subdirectoryNames.filter(name => AMBIGUOUS_DIRECTORY_NAME.test(name)),
  ]);
  if (candidateNames.size === 0) return candidateNames;

  const directory = parseFilmPath(directoryName);
  for (const fileName of videoFileNames) {
    if (
      candidateNames.has(fileName) &&
      isTitledLikeExtra(fileName, directory)
    ) {
      candidateNames.delete(fileName);
    }
  }
  const films = videoFileNames
    .filter(fileName => !candidateNames.has(fileName))
    .map(fileName => parseFilmPath(`${directoryName}/${fileName}`));

  if (isFilmDirectory(directoryName, directory, films)) return candidateNames;
  if (countTitles(films) > 1) return new Set();
  // The film can be in "CD1" or have a format that is not listed.
  return directory.parsedYear === undefined
    ? new Set(videoFileNames.filter(isPreviewFileName))
    : new Set(extraNames.filter(name => candidateNames.has(name)));
}

/** Distinguishes "Alien" and "Alien (1979)" from a category such as "Horror" or "Watched 2021". */
function isFilmDirectory(
  directoryName: string,
  directory: ParsedFilmPath,
  films: ParsedFilmPath[],
): boolean {
  const hasDirectoryTitle = (film: ParsedFilmPath): boolean =>
    getTitleKey(film) === getTitleKey(directory);

  if (countTitles(films) > 1) {
    return directory.parsedYear !== undefined && films.some(hasDirectoryTitle);
  }
  const [film] = films;
  if (!film) return false;
  // The file can have a translated or abbreviated title.
  const { parsedYear = directory.parsedYear } = film;
  return (
    hasDirectoryTitle(film) ||
    (BRACKETED_YEAR.test(directoryName) && parsedYear === directory.parsedYear)
  );
}

/** Recognises the film itself in "The Interview (2014)/the-interview.mkv". */
function isTitledLikeExtra(
  fileName: string,
  directory: ParsedFilmPath,
): boolean {
  const file = parseFilmPath(fileName);
  return (
    getTitleKey(file) === getTitleKey(directory) &&
    (isExtraFileName(file.parsedTitle) ||
      isAmbiguousFileName(file.parsedTitle)) &&
    !isPreviewFileName(fileName)
  );
}

function isPreviewFileName(fileName: string): boolean {
  return PREVIEW_NAME.test(removeSuffixes(fileName));
}

function isAmbiguousFileName(fileName: string): boolean {
  return AMBIGUOUS_NAME.test(removeSuffixes(fileName));
}

function removeSuffixes(fileName: string): string {
  return removeVideoExtension(fileName).replace(NUMBER_AND_RESOLUTION, '');
}

function countTitles(films: ParsedFilmPath[]): number {
  return new Set(films.map(getTitleKey)).size;
}

/** The parts and the versions of one film have the same key. */
function getTitleKey({ parsedTitle }: ParsedFilmPath): string {
  return createTitleKey(parsedTitle).replace(/part\d$/, '');
}
