import { removePartSuffix } from '@/domain/filmPath/removePartSuffix';
import { LIMITS } from '@/domain/limits';
import { removeVideoExtension } from '@/domain/videoFile';
import type { DirectoryEntry } from './resolveHref';

/** The URLs of a directory's .nfo and image files, by lower-case name without the extension. */
export interface SidecarIndex {
  nfoUrls: Map<string, string>;
  imageUrls: Map<string, string>;
}

interface Sidecars {
  /** In order of preference. */
  nfoUrls: string[];
  posterUrl?: string;
  backdropUrl?: string;
}

const IMAGE_EXTENSIONS = new Set(['.jpg', '.jpeg', '.png', '.webp']);
const POSTER_NAMES = ['poster', 'folder', 'cover', 'default', 'movie'];
const BACKDROP_NAMES = ['fanart', 'backdrop', 'background', 'art'];
const POSTER_SUFFIXES = [...POSTER_NAMES.map(name => `-${name}`), ''];
const BACKDROP_SUFFIXES = BACKDROP_NAMES.map(name => `-${name}`);

/** Leaves out the files that the listing shows to be over their size limit. */
export function indexSidecars(entries: DirectoryEntry[]): SidecarIndex {
  const index: SidecarIndex = { nfoUrls: new Map(), imageUrls: new Map() };
  for (const { name, url, isDirectory, sizeBytes = 0 } of entries) {
    if (isDirectory) continue;
    const { baseName, extension } = splitFileName(name);
    if (extension === '.nfo' && sizeBytes <= LIMITS.nfoBytes) {
      index.nfoUrls.set(baseName, url);
    } else if (
      IMAGE_EXTENSIONS.has(extension) &&
      sizeBytes <= LIMITS.imageBytes
    ) {
      index.imageUrls.set(baseName, url);
    }
  }
  return index;
}

/** Bare names such as poster.jpg and movie.nfo apply only if `isSoleFilm` is true. */
export function findSidecars(
  { nfoUrls, imageUrls }: SidecarIndex,
  videoName: string,
  isSoleFilm: boolean,
): Sidecars {
  const baseName = removeVideoExtension(videoName).toLowerCase();
  const filmNames = [...new Set([baseName, removePartSuffix(baseName)])];

  function findImage(
    suffixes: string[],
    bareNames: string[],
  ): string | undefined {
    const imageName = filmNames
      .flatMap(filmName => suffixes.map(suffix => filmName + suffix))
      .concat(isSoleFilm ? bareNames : [])
      .find(name => imageUrls.has(name));
    return imageName && imageUrls.get(imageName);
  }

  const nfoNames = new Set(isSoleFilm ? [...filmNames, 'movie'] : filmNames);
  return {
    nfoUrls: [...nfoNames].flatMap(name => nfoUrls.get(name) ?? []),
    posterUrl: findImage(POSTER_SUFFIXES, POSTER_NAMES),
    backdropUrl: findImage(BACKDROP_SUFFIXES, BACKDROP_NAMES),
  };
}

/** Returns the URL of the image that an .nfo file names, if the listing shows it. */
export function findListedImage(
  { imageUrls }: SidecarIndex,
  fileName: string,
): string | undefined {
  return imageUrls.get(splitFileName(fileName.normalize()).baseName);
}

function splitFileName(fileName: string): {
  baseName: string;
  extension: string;
} {
  const name = fileName.toLowerCase();
  const dotIndex = name.includes('.') ? name.lastIndexOf('.') : name.length;
  return { baseName: name.slice(0, dotIndex), extension: name.slice(dotIndex) };
}
