import { createFilmId, type FilmRecord, type ScannedFile } from './film';
import { parseFilmPath } from './parseFilmPath';
import type { Source } from './source';

const SCANNED_FIELDS = [
  'fileName',
  'streamUrl',
  'mimeType',
  'containerId',
  'sizeBytes',
  'runtimeMin',
  'posterUrl',
  'backdropUrl',
  'thumbnailUrl',
] as const satisfies (keyof ScannedFile)[];

const LOOKUP_FIELDS = ['title', 'year', 'tmdbId', 'imdbId'] as const;

/** Returns `previous` itself if the file is unchanged, so that nothing renders or is written. */
export function createFilmRecord(
  source: Source,
  scannedFile: ScannedFile,
  previous: FilmRecord | undefined,
  scannedAt: number,
): FilmRecord {
  const file = scannedFile.hasNfoError
    ? { ...scannedFile, hasNfoError: undefined, nfo: previous?.nfo }
    : scannedFile;
  if (previous && isUnchanged(previous, file)) return previous;

  // A DLNA relativePath is an identifier, and a slash in a DLNA title separates no directories.
  const path =
    source.mode === 'dlna'
      ? file.fileName.replaceAll('/', ' ')
      : file.relativePath;
  const record: FilmRecord = {
    ...file,
    ...parseFilmPath(path),
    id: createFilmId(source.id, file.relativePath),
    sourceId: source.id,
    addedAt: previous?.addedAt ?? scannedAt,
    matchState: 'pending',
  };
  if (!previous || !hasSameLookupFields(previous, file)) return record;

  const { matchState, metadataId, searchedAt } = previous;
  return { ...record, matchState, metadataId, searchedAt };
}

function isUnchanged(previous: ScannedFile, file: ScannedFile): boolean {
  return (
    SCANNED_FIELDS.every(field => previous[field] === file[field]) &&
    JSON.stringify(previous.nfo) === JSON.stringify(file.nfo)
  );
}

function hasSameLookupFields(
  previous: ScannedFile,
  file: ScannedFile,
): boolean {
  return LOOKUP_FIELDS.every(
    field => previous.nfo?.[field] === file.nfo?.[field],
  );
}
