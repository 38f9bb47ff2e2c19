import { createTitleKey } from './filmPath/createTitleKey';
import { parseFilmPath } from './parseFilmPath';
import { removeVideoExtension } from './videoFile';

/** "sample", "Alien-trailer2": no film has such a name. */
const PREVIEW_NAME = /(^|-\s?)(sample|trailer|teaser)[ ._-]?\d{0,2}$/i;

/** A film can have such a name ("The Trailer"), so these count only in a film's own directory. */
const EXTRA_NAMES = [
  /(^|[ ._([-])(sample|trailer|teaser)[ ._-]?\d{0,2}[)\]]?$/i,
  /^sample[._-]/i,
  /(^|-\s?)(behind ?the ?scenes|clip|deleted( ?scenes?)?|extras?|featurette|interview|making ?of|other|scene|short) ?\d{0,2}$/i,
];

const EXTRAS_DIRECTORY_NAME =
  /^(backdrops|behind[ ._-]?the[ ._-]?scenes|bonus([ ._-]?features)?|clips|deleted[ ._-]?scenes|extras?|featurettes?|interviews|others?|samples?|scenes|shorts|special[ ._-]?features|trailers?)$/i;

/** Tells whether `fileName` is named like a sample, a trailer or an extra. */
export function isExtraFileName(fileName: string): boolean {
  const baseName = removeVideoExtension(fileName);
  return EXTRA_NAMES.some(pattern => pattern.test(baseName));
}

/**
 * Returns the names of the entries in the subdirectory `directoryName` that are
 * a film's samples, trailers and extras. A subdirectory with several different
 * films has none. The rule does not apply to the source's root directory.
 */
export function findExtras(
  directoryName: string,
  videoFileNames: string[],
  subdirectoryNames: string[],
): Set<string> {
  const extraNames = new Set([
    ...videoFileNames.filter(isExtraFileName),
    ...subdirectoryNames.filter(name => EXTRAS_DIRECTORY_NAME.test(name)),
  ]);
  if (extraNames.size === 0) return extraNames;

  const previewNames = new Set(videoFileNames.filter(isPreviewFileName));
  const [filmPath, ...otherPaths] = videoFileNames
    .filter(fileName => !extraNames.has(fileName))
    .map(fileName => `${directoryName}/${fileName}`);
  if (filmPath === undefined) return previewNames;

  // Several files with one title are the parts or the versions of one film.
  const titleKey = getTitleKey(filmPath);
  if (otherPaths.some(path => getTitleKey(path) !== titleKey)) return new Set();
  return isFilmDirectory(directoryName, titleKey) ? extraNames : previewNames;
}

/** Distinguishes "Alien" and "Alien (1979)" from a category with one film, such as "Horror". */
function isFilmDirectory(directoryName: string, titleKey: string): boolean {
  const { parsedTitle, parsedYear } = parseFilmPath(directoryName);
  return parsedYear !== undefined || createTitleKey(parsedTitle) === titleKey;
}

function isPreviewFileName(fileName: string): boolean {
  return PREVIEW_NAME.test(removeVideoExtension(fileName));
}

function getTitleKey(filmPath: string): string {
  return createTitleKey(parseFilmPath(filmPath).parsedTitle);
}
