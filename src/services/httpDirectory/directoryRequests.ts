import { createAuthorizationHeader } from '@/domain/credentials';
import { getFailure } from '@/domain/failure';
import { SOURCE_TIMEOUT_MS } from '@/domain/limits';
import { assertSuccessStatus } from '../http/assertSuccessStatus';
import type { HttpClient, HttpHeaders, HttpResponse } from '../http/types';
import { isSameLocation } from './resolveHref';
import type { DirectoryOptions } from './types';

export interface RequestContext {
  httpClient: HttpClient;
  headers: HttpHeaders;
  signal?: AbortSignal;
}

/** Request Timeout, Locked and Too Many Requests: the 4xx statuses that pass by themselves. */
const TRANSIENT_STATUSES = [408, 423, 429];

export function createRequestContext(
  httpClient: HttpClient,
  { credentials, signal }: DirectoryOptions,
): RequestContext {
  // Without no-cache, Android's HTTP cache can answer a rescan.
  const headers: HttpHeaders = { 'Cache-Control': 'no-cache' };
  if (credentials) {
    headers.Authorization = createAuthorizationHeader(credentials);
  }
  return { httpClient, headers, signal };
}

export function requestListing(
  { httpClient, headers, signal }: RequestContext,
  url: string,
): Promise<HttpResponse<string>> {
  return httpClient.requestText({
    url,
    // Caddy answers the default Accept header of axios with JSON.
    headers: { ...headers, Accept: 'text/html' },
    timeoutMs: SOURCE_TIMEOUT_MS,
    limitName: 'listingBytes',
    signal,
  });
}

/** Resolves with undefined if the subdirectory is permanently unavailable or redirects elsewhere. */
export async function fetchSubdirectoryHtml(
  context: RequestContext,
  url: string,
): Promise<string | undefined> {
  return getBodyIfAvailable(await requestListing(context, url), url);
}

/** Resolves with undefined if the file is permanently unavailable, redirects elsewhere or is over the size limit. */
export async function fetchNfoBytes(
  { httpClient, headers, signal }: RequestContext,
  url: string,
): Promise<Uint8Array | undefined> {
  try {
    const response = await httpClient.requestBytes({
      url,
      headers,
      timeoutMs: SOURCE_TIMEOUT_MS,
      limitName: 'nfoBytes',
      signal,
    });
    return getBodyIfAvailable(response, url);
  } catch (error) {
    if (getFailure(error).kind === 'limitExceeded') return undefined;
    throw error;
  }
}

/** Throws on a transient error, since skipping it would remove films or details that still exist. */
function getBodyIfAvailable<Body>(
  response: HttpResponse<Body>,
  requestedUrl: string,
): Body | undefined {
  const { status } = response;
  const isClientError = status >= 400 && status <= 499;
  if (isClientError && !TRANSIENT_STATUSES.includes(status)) return undefined;
  assertSuccessStatus(response);
  // The phone always follows a redirect, and its target can lie outside the source.
  return isSameLocation(response.finalUrl, requestedUrl)
    ? response.body
    : undefined;
}
