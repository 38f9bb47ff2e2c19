import { getVideoMimeType, MATROSKA_MIME_TYPE } from './videoFile';

const PARTIAL_SUFFIX = '.part';
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 58;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N} ()&'’,.!_-]+/gu;

/**
 * Returns a readable file name that stays inside the downloads directory and
 * differs from all of `usedFileNames`, whatever the server sent as `title`.
 */
export function createDownloadFileName(
  title: string,
  sourceFileName: string,
  usedFileNames: string[],
): string {
  const baseName = sanitizeBaseName(title) || 'Film';
  const isMatroska = getVideoMimeType(sourceFileName) === MATROSKA_MIME_TYPE;
  const extension = isMatroska ? '.mkv' : '.mp4';

  let fileName = baseName + extension;
  let duplicateNumber = 1;
  while (usedFileNames.some(usedName => isSameFileName(usedName, fileName))) {
    duplicateNumber += 1;
    fileName = `${baseName} ${duplicateNumber}${extension}`;
  }
  return fileName;
}

function sanitizeBaseName(title: string): string {
  const safeTitle = title
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/ +/g, ' ')
    .replace(/^[. ]+/, '');
  return [...safeTitle].slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
}

/** A file system may ignore letter case, and iOS lists names in decomposed form. */
export function isSameFileName(a: string, b: string): boolean {
  return a.normalize().toLowerCase() === b.normalize().toLowerCase();
}

/** The name of a download until it is complete. */
export function getPartialFileName(downloadId: string): string {
  return downloadId + PARTIAL_SUFFIX;
}

export function isPartialFileName(fileName: string): boolean {
  return fileName.endsWith(PARTIAL_SUFFIX);
}
