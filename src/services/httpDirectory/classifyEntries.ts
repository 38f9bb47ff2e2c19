import { findExtras, isExtraFileName } from '@/domain/filmExtras';
import { createTitleKey } from '@/domain/filmPath/createTitleKey';
import { parseFilmPath } from '@/domain/parseFilmPath';
import { isSystemEntry, isVideoFileName } from '@/domain/videoFile';
import type { DirectoryEntry } from './resolveHref';

interface DirectoryContents {
  videos: DirectoryEntry[];
  subdirectories: DirectoryEntry[];
  /** The parts or versions of the directory's only film. Empty if it holds several films. */
  soleFilmVideos: Set<DirectoryEntry>;
}

/** Selects the videos to list and the subdirectories to scan. The source's root has no `directoryName`. */
export function classifyEntries(
  entries: DirectoryEntry[],
  directoryName: string | undefined,
): DirectoryContents {
  const directories = entries.filter(
    ({ name, isDirectory }) => isDirectory && !isSystemEntry(name),
  );
  const videoFiles = entries.filter(
    ({ name, isDirectory }) =>
      !isDirectory && isVideoFileName(name) && !isSystemEntry(name),
  );
  const extraNames =
    directoryName === undefined
      ? new Set()
      : findExtras(
          directoryName,
          videoFiles.map(({ name }) => name),
          directories.map(({ name }) => name),
        );

  const videos = videoFiles.filter(({ name }) => !extraNames.has(name));
  const subdirectories = directories.filter(
    ({ name }) => !extraNames.has(name),
  );
  const soleFilmVideos = findSoleFilmVideos(videos).filter(
    video => !subdirectories.some(entry => isOtherFilm(entry, video)),
  );
  return { videos, subdirectories, soleFilmVideos: new Set(soleFilmVideos) };
}

/** In a collection, one film can lie beside the subdirectories of the others. */
function isOtherFilm(
  subdirectory: DirectoryEntry,
  video: DirectoryEntry,
): boolean {
  const { parsedYear } = parseFilmPath(subdirectory.name);
  return (
    parsedYear !== undefined &&
    parsedYear !== parseFilmPath(video.name).parsedYear
  );
}

function findSoleFilmVideos(videos: DirectoryEntry[]): DirectoryEntry[] {
  if (videos.length === 1) return videos;
  const [first, ...others] = videos.filter(
    ({ name }) => !isExtraFileName(name),
  );
  if (!first) return [];
  const filmKey = getFilmKey(first);
  return others.every(video => getFilmKey(video) === filmKey)
    ? [first, ...others]
    : [];
}

function getFilmKey({ name }: DirectoryEntry): string {
  const { parsedTitle, parsedYear } = parseFilmPath(name);
  return `${createTitleKey(parsedTitle)}/${parsedYear}`;
}
