import { normalizeText } from './normalizeText';
import { parseFilmPath } from './parseFilmPath';
import { removeVideoExtension } from './videoFile';

/** "sample", "Alien-trailer2": no film has such a name. */
const PREVIEW_NAME = /(^|-\s?)(sample|trailer|teaser)[ ._-]?\d{0,2}$/i;

/** A film can have such a name ("The Trailer"), so these need a main film beside them. */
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
 * Returns the entries of one subdirectory that are a film's samples, trailers
 * and extras. A subdirectory with several different films has none. The rule
 * does not apply to the source's own directory.
 */
export function findExtras(
  videoFileNames: string[],
  directoryNames: string[],
): Set<string> {
  const extraNames = new Set([
    ...videoFileNames.filter(isExtraFileName),
    ...directoryNames.filter(name => EXTRAS_DIRECTORY_NAME.test(name)),
  ]);
  if (extraNames.size === 0) return extraNames;

  const [mainFileName, ...otherFileNames] = videoFileNames.filter(
    fileName => !extraNames.has(fileName),
  );
  if (mainFileName === undefined) {
    return new Set(videoFileNames.filter(isPreviewFileName));
  }

  // Several files with one title are the parts or the versions of one film.
  const title = getTitleKey(mainFileName);
  const hasOneFilm = otherFileNames.every(name => getTitleKey(name) === title);
  return hasOneFilm ? extraNames : new Set();
}

function isPreviewFileName(fileName: string): boolean {
  return PREVIEW_NAME.test(removeVideoExtension(fileName));
}

function getTitleKey(fileName: string): string {
  return normalizeText(parseFilmPath(fileName).parsedTitle);
}
