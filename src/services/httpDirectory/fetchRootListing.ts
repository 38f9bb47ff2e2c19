import { getFailure, ServiceError } from '@/domain/failure';
import { parseHttpUrl } from '@/domain/httpUrl';
import { isVideoFileName } from '@/domain/videoFile';
import { throwIfAborted } from '../cancellation';
import { assertSuccessStatus } from '../http/assertSuccessStatus';
import { type RequestContext, requestListing } from './directoryRequests';
import { parseListing } from './parseListing';
import type { DirectoryEntry } from './resolveHref';

/** Short, because the probe only refines the cause of a failure. */
const PROBE_TIMEOUT_MS = 3_000;

/** Lists `baseUrl`, or rejects with the reason why it is not a usable directory. */
export async function fetchRootListing(
  context: RequestContext,
  baseUrl: string,
): Promise<DirectoryEntry[]> {
  // `baseUrl` ends with a slash even if the viewer entered the address of a file.
  const fileUrl = baseUrl.slice(0, -1);
  if (
    isVideoFileName(fileUrl) &&
    (await probeResource(context, fileUrl)) === 'file'
  ) {
    throw createNotListingError(baseUrl);
  }

  try {
    return await fetchEntries(context, baseUrl);
  } catch (error) {
    // Given a file's path with a slash, a server answers 404 or sends the file.
    const { kind } = getFailure(error);
    if (kind !== 'notFound' && kind !== 'limitExceeded') throw error;
    const resource = await probeResource(context, fileUrl);
    const isSingleFile =
      resource === 'file' || (resource === 'page' && kind === 'notFound');
    throw isSingleFile ? createNotListingError(baseUrl) : error;
  }
}

async function fetchEntries(
  context: RequestContext,
  baseUrl: string,
): Promise<DirectoryEntry[]> {
  const origin = parseHttpUrl(baseUrl)?.origin;
  if (!origin) {
    throw new ServiceError({ kind: 'invalidUrl' }, 'baseUrl is not http(s)');
  }

  const response = await requestListing(context, baseUrl);
  const directoryUrl = parseHttpUrl('.', response.finalUrl);
  if (directoryUrl?.origin !== origin) {
    throw new ServiceError(
      { kind: 'redirectedElsewhere' },
      `Redirected to another origin: baseUrl=${baseUrl}, finalOrigin=${directoryUrl?.origin}`,
    );
  }
  assertSuccessStatus(response);

  const entries = await parseListing(
    response.body,
    directoryUrl.href,
    context.signal,
  );
  if (!entries) throw createNotListingError(baseUrl);
  return entries;
}

/** Tells what `url` serves without downloading it. */
async function probeResource(
  { httpClient, headers, signal }: RequestContext,
  url: string,
): Promise<'page' | 'file' | 'unknown'> {
  try {
    const response = await httpClient.requestText({
      url,
      method: 'HEAD',
      headers: { ...headers, Accept: 'text/html, */*' },
      timeoutMs: PROBE_TIMEOUT_MS,
      signal,
    });
    assertSuccessStatus(response);
    return response.headers['content-type']?.includes('html') ? 'page' : 'file';
  } catch {
    throwIfAborted(signal);
    return 'unknown';
  }
}

function createNotListingError(baseUrl: string): ServiceError {
  return new ServiceError(
    { kind: 'notDirectoryListing' },
    `The response is not a directory listing: baseUrl=${baseUrl}`,
  );
}
