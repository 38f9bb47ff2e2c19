import { ServiceError } from '@/domain/failure';
import type { ScannedFile } from '@/domain/film';
import { LIMITS, SOURCE_TIMEOUT_MS } from '@/domain/limits';
import type { HttpClient } from '../http/types';
import { invokeAction } from '../upnp/soap';
import { assertWithinLimit } from '../assertWithinLimit';
import { listDistinctFiles } from './fileIdentity';
import { type DidlContent, parseDidl } from './parseDidl';
import type { DlnaContainer, DlnaListing, DlnaServer } from './types';

const PAGE_SIZE = 1000;
const UNLIMITED_PAGE_SIZE = 0;

/** Ends an endless listing of other items. Some servers list each film's artwork, .nfo and subtitles. */
const MAX_OBJECT_COUNT = 5 * LIMITS.filmCount;

interface BrowsePage extends DidlContent {
  /** 0 if the server does not know. */
  totalMatches: number;
}

interface PageRequest {
  server: DlnaServer;
  containerId: string;
  startingIndex: number;
  pageSize: number;
  signal?: AbortSignal;
}

export async function browseContainer(
  httpClient: HttpClient,
  server: DlnaServer,
  containerId: string,
  signal?: AbortSignal,
): Promise<DlnaListing> {
  // A server that ignores StartingIndex can still send everything in one page.
  for (const pageSize of [PAGE_SIZE, UNLIMITED_PAGE_SIZE]) {
    const request = { server, containerId, pageSize, signal };
    const listing = await fetchAllPages(httpClient, request);
    if (listing) return listing;
  }
  throw new ServiceError(
    { kind: 'invalidResponse' },
    `The server ignores StartingIndex: containerId=${containerId}`,
  );
}

/** Resolves with undefined if the server repeats a page instead of completing the listing. */
async function fetchAllPages(
  httpClient: HttpClient,
  request: Omit<PageRequest, 'startingIndex'>,
): Promise<DlnaListing | undefined> {
  const objectIds = new Set<string>();
  const containersById = new Map<string, DlnaContainer>();
  const files: ScannedFile[] = [];
  let startingIndex = 0;
  let hasMorePages = true;

  while (hasMorePages) {
    const page = await fetchPage(httpClient, { ...request, startingIndex });
    if (page.objectIds.length === 0) break;
    if (page.objectIds.every(id => objectIds.has(id))) {
      const isComplete =
        request.pageSize === UNLIMITED_PAGE_SIZE && page.totalMatches === 0;
      if (isComplete) break;
      return undefined;
    }

    page.objectIds.forEach(id => objectIds.add(id));
    page.containers.forEach(child => containersById.set(child.id, child));
    page.files.forEach(file => files.push(file));
    // Servers cap the size of a page, so a short page is not the last one.
    startingIndex += page.objectIds.length;
    hasMorePages = page.totalMatches === 0 || startingIndex < page.totalMatches;

    assertWithinLimit('filmCount', files.length);
    assertWithinLimit('directoryCount', containersById.size);
    assertWithinLimit('filmCount', startingIndex, MAX_OBJECT_COUNT);
  }
  return {
    containers: [...containersById.values()],
    files: listDistinctFiles(files),
  };
}

async function fetchPage(
  httpClient: HttpClient,
  { server, containerId, startingIndex, pageSize, signal }: PageRequest,
): Promise<BrowsePage> {
  const { contentDirectory } = server;
  const { Result, NumberReturned, TotalMatches } = await invokeAction(
    httpClient,
    contentDirectory,
    'Browse',
    {
      ObjectID: containerId,
      BrowseFlag: 'BrowseDirectChildren',
      Filter: '*',
      StartingIndex: startingIndex,
      RequestedCount: pageSize,
      SortCriteria: '',
    },
    { timeoutMs: SOURCE_TIMEOUT_MS, limitName: 'listingBytes', signal },
  );

  const baseUrl = contentDirectory.controlUrl;
  const content = parseDidl(Result ?? '', { containerId, baseUrl });
  // An unreadable page must not pass for an empty one, which would remove the cached films.
  if (
    Result === undefined ||
    (content.objectIds.length === 0 && Number(NumberReturned) > 0)
  ) {
    throw new ServiceError(
      { kind: 'invalidResponse' },
      `Browse gave no readable Result: containerId=${containerId}, numberReturned=${NumberReturned}`,
    );
  }
  return { ...content, totalMatches: Math.max(0, Number(TotalMatches) || 0) };
}
