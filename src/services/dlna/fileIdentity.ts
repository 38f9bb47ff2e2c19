// A DLNA server reassigns its ids and URLs when it rebuilds its database, so
// only a file's name and size identify it.
import type { ScannedFile } from '@/domain/film';
import { removeVideoExtension } from '@/domain/videoFile';

/** Returns a key that is equal for every appearance of one file on a server. */
export function getFileKey(file: ScannedFile): string {
  return `${file.fileName}/${formatSize(file)}`;
}

/** Gives `file` the `relativePath` that distinguishes it from other files with its `fileName`. */
export function addSizeToPath(file: ScannedFile): ScannedFile {
  const title = removeVideoExtension(file.fileName);
  const extension = file.fileName.slice(title.length);
  return {
    ...file,
    relativePath: `${title} (${formatSize(file)})${extension}`,
  };
}

/** Keeps the first appearance of each file, and adds the size to every path that collides. */
export function listDistinctFiles(files: ScannedFile[]): ScannedFile[] {
  const filesByKey = new Map<string, ScannedFile>();
  const fileNames = new Set<string>();
  const collidingNames = new Set<string>();
  for (const file of files) {
    const fileKey = getFileKey(file);
    if (filesByKey.has(fileKey)) continue;
    filesByKey.set(fileKey, file);
    if (fileNames.has(file.fileName)) collidingNames.add(file.fileName);
    fileNames.add(file.fileName);
  }
  return [...filesByKey.values()].map(file =>
    collidingNames.has(file.fileName) ? addSizeToPath(file) : file,
  );
}

/** Some servers omit the size, which leaves the duration to distinguish two files. */
function formatSize({ sizeBytes, runtimeMin = 0 }: ScannedFile): string {
  return sizeBytes === undefined ? `${runtimeMin} min` : `${sizeBytes} bytes`;
}
