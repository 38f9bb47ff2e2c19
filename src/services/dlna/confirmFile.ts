import { getFailure } from '@/domain/failure';
import type { ScannedFile } from '@/domain/film';
import { getFaultCode } from '../upnp/soap';
import { getFileKey } from './fileIdentity';
import type { DlnaClient, DlnaServer } from './types';

/**
 * Returns the file of `film` as `server` lists it now, or undefined if
 * `film.containerId` no longer exists or no longer contains it.
 */
export async function confirmFile(
  client: DlnaClient,
  server: DlnaServer,
  film: ScannedFile,
  signal?: AbortSignal,
): Promise<ScannedFile | undefined> {
  const { containerId } = film;
  if (containerId === undefined) return undefined;

  try {
    const { files } = await client.browseContainer(server, containerId, signal);
    const fileKey = getFileKey(film);
    return files.find(file => getFileKey(file) === fileKey);
  } catch (error) {
    if (isUnknownContainerError(error)) return undefined;
    throw error;
  }
}

/** The standard fault for a stale id is 701, but gerbera answers 501 and rygel 402. */
function isUnknownContainerError(error: unknown): boolean {
  return (
    getFailure(error).kind === 'notFound' || getFaultCode(error) !== undefined
  );
}
