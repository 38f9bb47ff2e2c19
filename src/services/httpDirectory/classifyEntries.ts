import { normalizeText } from '@/domain/normalizeText';
import { parseFilmPath } from '@/domain/parseFilmPath';
import {
  isSystemEntry,
  isVideoFileName,
  removeVideoExtension,
} from '@/domain/videoFile';
import type { DirectoryEntry } from './resolveHref';

interface DirectoryContents {
  videos: DirectoryEntry[];
  subdirectories: DirectoryEntry[];
  /** The parts or versions of the directory's only film. Empty if it holds several films. */
  soleFilmVideos: Set<DirectoryEntry>;
}

interface ExtraPatterns {
  video: RegExp;
  directory: RegExp;
}

const DEFINITE_EXTRAS: ExtraPatterns = {
  video:
    /^sample-|(^|[-._ ])(sample|trailer)[-._ ]?\d?$|-(behindthescenes|deleted|deletedscene|featurette)$/i,
  directory:
    /^(samples?|trailers?|extras?|featurettes|behind the scenes|deleted scenes|backdrops|extrafanart|extrathumbs)$/i,
};

/** These also match films and categories: "the-big-short.mp4", "Animation/Shorts". */
const AMBIGUOUS_EXTRAS: ExtraPatterns = {
  video: /-(clip|extra|interview|other|scene|short)$/i,
  directory: /^(clips|interviews|other|scenes|shorts)$/i,
};

/**
 * Selects the videos to list and the subdirectories to scan. Extras are left
 * out only in a film's own subdirectory. `directoryName` is undefined for the
 * source's root.
 */
export function classifyEntries(
  entries: DirectoryEntry[],
  directoryName: string | undefined,
): DirectoryContents {
  const candidates = entries.filter(
    ({ name, isDirectory }) =>
      (isDirectory || isVideoFileName(name)) && !isSystemEntry(name),
  );
  const features = removeExtras(candidates, directoryName ?? '');
  const featureVideos = features.filter(entry => !entry.isDirectory);
  const hasSoleFilm = isSameFilm(featureVideos);
  const isFilmDirectory =
    directoryName !== undefined &&
    (featureVideos.length > 0 ? hasSoleFilm : hasYear(directoryName));

  const selected = isFilmDirectory ? features : candidates;
  return {
    videos: selected.filter(entry => !entry.isDirectory),
    subdirectories: selected.filter(entry => entry.isDirectory),
    soleFilmVideos: new Set(hasSoleFilm ? featureVideos : []),
  };
}

function removeExtras(
  entries: DirectoryEntry[],
  directoryName: string,
): DirectoryEntry[] {
  const remaining = entries.filter(
    entry => !isExtra(entry, DEFINITE_EXTRAS, directoryName),
  );
  const unambiguous = remaining.filter(
    entry => !isExtra(entry, AMBIGUOUS_EXTRAS, directoryName),
  );
  if (unambiguous.length === remaining.length) return remaining;

  const video = unambiguous.find(entry => !entry.isDirectory);
  const isNamedAfterFilm =
    video &&
    (hasYear(directoryName) ||
      getTitleKey(directoryName) === getTitleKey(video.name));
  return isNamedAfterFilm ? unambiguous : remaining;
}

function isExtra(
  { name, isDirectory }: DirectoryEntry,
  patterns: ExtraPatterns,
  directoryName: string,
): boolean {
  if (isDirectory) return patterns.directory.test(name);
  const baseName = removeVideoExtension(name);
  return (
    patterns.video.test(baseName) &&
    createComparisonKey(baseName) !== getTitleKey(directoryName)
  );
}

function isSameFilm([first, ...others]: DirectoryEntry[]): boolean {
  if (!first) return false;
  return others.every(
    ({ name }) =>
      getTitleKey(name) === getTitleKey(first.name) &&
      parseFilmPath(name).parsedYear === parseFilmPath(first.name).parsedYear,
  );
}

function hasYear(entryName: string): boolean {
  return parseFilmPath(entryName).parsedYear !== undefined;
}

function getTitleKey(entryName: string): string {
  return createComparisonKey(parseFilmPath(entryName).parsedTitle);
}

function createComparisonKey(title: string): string {
  return normalizeText(title).replace(/[-._ ]/g, '');
}
