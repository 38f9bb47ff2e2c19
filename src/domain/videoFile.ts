const MP4_MIME_TYPE = 'video/mp4';
export const MATROSKA_MIME_TYPE = 'video/x-matroska';

const VIDEO_EXTENSION = /\.(mp4|m4v|mkv)$/i;

const SYSTEM_DIRECTORY_NAMES = new Set([
  '#recycle',
  '#snapshot',
  '$recycle.bin',
  '@eadir',
  '@recently-snapshot',
  '@recycle',
  'lost+found',
  'plex versions',
  'recycler',
  'system volume information',
]);

export function isVideoFileName(fileName: string): boolean {
  return VIDEO_EXTENSION.test(fileName);
}

export function removeVideoExtension(fileName: string): string {
  return fileName.replace(VIDEO_EXTENSION, '');
}

/** Servers disagree about MIME types, so the extension of `fileName` decides. */
export function getVideoMimeType(fileName: string): string {
  return /\.mkv$/i.test(fileName) ? MATROSKA_MIME_TYPE : MP4_MIME_TYPE;
}

/** Matches dot files and NAS system directories, but not a title such as "...And Justice for All". */
export function isSystemEntry(entryName: string): boolean {
  const isDotFile = entryName.startsWith('.') && !entryName.startsWith('...');
  return isDotFile || SYSTEM_DIRECTORY_NAMES.has(entryName.toLowerCase());
}
