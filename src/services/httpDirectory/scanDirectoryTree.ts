import PQueue from 'p-queue';
import { getFailure } from '@/domain/failure';
import type { NfoFields, ScannedFile } from '@/domain/film';
import { MAX_DIRECTORY_DEPTH } from '@/domain/limits';
import { getVideoMimeType } from '@/domain/videoFile';
import { addIfAbsent } from '../addIfAbsent';
import { throwIfAborted, waitForDelay } from '../cancellation';
import { assertWithinLimit } from '../assertWithinLimit';
import type { HttpClient } from '../http/types';
import { parseNfo } from '../nfo/parseNfo';
import { runInAbortScope } from '../runInAbortScope';
import { classifyEntries } from './classifyEntries';
import {
  createRequestContext,
  fetchNfoBytes,
  fetchSubdirectoryHtml,
  type RequestContext,
} from './directoryRequests';
import { fetchRootListing } from './fetchRootListing';
import { parseListing } from './parseListing';
import type { DirectoryEntry } from './resolveHref';
import {
  findListedImage,
  findSidecars,
  indexSidecars,
  type SidecarIndex,
} from './sidecarFiles';
import type { DirectoryScanOptions } from './types';

interface Scan {
  options: DirectoryScanOptions;
  context: RequestContext;
  queue: PQueue;
  relativePaths: Set<string>;
  directoryCount: number;
}

interface Directory {
  /** Undefined for the source's root. */
  name?: string;
  /** The relative path with a trailing slash, or the empty string for the root. */
  pathPrefix: string;
  /** One per level above this directory. See `createSignature`. */
  ancestorSignatures: string[];
}

interface VideoContext {
  pathPrefix: string;
  sidecarIndex: SidecarIndex;
  isSoleFilm: boolean;
}

const MAX_CONCURRENT_REQUESTS = 6;

// A film is reported once its .nfo is read, so that precedes the queued listings.
const LISTING_PRIORITY = 0;
const NFO_PRIORITY = 1;

export function scanDirectoryTree(
  httpClient: HttpClient,
  options: DirectoryScanOptions,
): Promise<ScannedFile[]> {
  return runInAbortScope(options.signal, async ({ signal }) => {
    const scan: Scan = {
      options,
      context: createRequestContext(httpClient, { ...options, signal }),
      queue: new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS }),
      relativePaths: new Set(),
      directoryCount: 0,
    };
    try {
      const entries = await fetchRootListing(scan.context, options.baseUrl);
      const root = { pathPrefix: '', ancestorSignatures: [] };
      return await scanEntries(scan, root, entries);
    } finally {
      scan.queue.clear();
    }
  });
}

async function scanEntries(
  scan: Scan,
  directory: Directory,
  entries: DirectoryEntry[],
): Promise<ScannedFile[]> {
  const { pathPrefix, ancestorSignatures } = directory;
  const signature = createSignature(entries);
  // One repeated entry proves no cycle: "Films/Films/Films" can be real.
  if (entries.length > 1 && ancestorSignatures.includes(signature)) return [];

  const contents = classifyEntries(entries, directory.name);
  const canDescend =
    scan.options.includeSubdirectories &&
    ancestorSignatures.length < MAX_DIRECTORY_DEPTH;
  const subdirectories = canDescend ? contents.subdirectories : [];
  // Two names that differ only in their Unicode form give the same path.
  const videos = contents.videos.filter(({ name }) =>
    addIfAbsent(scan.relativePaths, pathPrefix + name),
  );
  scan.directoryCount += subdirectories.length;
  assertWithinLimit('directoryCount', scan.directoryCount);
  assertWithinLimit('filmCount', scan.relativePaths.size);

  const sidecarIndex = indexSidecars(entries);
  const results = await Promise.all([
    ...videos.map(video => {
      const isSoleFilm = contents.soleFilmVideos.has(video);
      return scanVideo(scan, video, { pathPrefix, sidecarIndex, isSoleFilm });
    }),
    ...subdirectories.map(({ name, url }) =>
      scanSubdirectory(scan, url, {
        name,
        pathPrefix: `${pathPrefix}${name}/`,
        ancestorSignatures: [...ancestorSignatures, signature],
      }),
    ),
  ]);
  return results.flat();
}

async function scanSubdirectory(
  scan: Scan,
  url: string,
  directory: Directory,
): Promise<ScannedFile[]> {
  const html = await enqueueRequest(scan, LISTING_PRIORITY, () =>
    fetchSubdirectoryHtml(scan.context, url),
  );
  const entries = html && (await parseListing(html, url, scan.context.signal));
  return entries ? scanEntries(scan, directory, entries) : [];
}

async function scanVideo(
  scan: Scan,
  { name, url, sizeBytes }: DirectoryEntry,
  { pathPrefix, sidecarIndex, isSoleFilm }: VideoContext,
): Promise<ScannedFile> {
  const sidecars = findSidecars(sidecarIndex, name, isSoleFilm);
  const file: ScannedFile = {
    relativePath: pathPrefix + name,
    fileName: name,
    streamUrl: url,
    mimeType: getVideoMimeType(name),
    sizeBytes,
    posterUrl: sidecars.posterUrl,
    backdropUrl: sidecars.backdropUrl,
  };
  try {
    const nfo = await fetchNfoFields(scan, sidecars.nfoUrls, sidecarIndex);
    if (nfo) file.nfo = nfo;
  } catch (error) {
    if (getFailure(error).kind !== 'serverError') throw error;
    file.hasNfoError = true;
  }

  throwIfAborted(scan.context.signal);
  scan.options.onFiles?.([file]);
  return file;
}

/** Resolves with the fields of the first file in `nfoUrls` that has any. */
async function fetchNfoFields(
  scan: Scan,
  nfoUrls: string[],
  sidecarIndex: SidecarIndex,
): Promise<NfoFields | undefined> {
  for (const url of nfoUrls) {
    const bytes = await enqueueRequest(scan, NFO_PRIORITY, () =>
      fetchNfoBytes(scan.context, url),
    );
    if (!bytes) continue;
    const fields = parseNfo(bytes, name => findListedImage(sidecarIndex, name));
    if (fields) return fields;
  }
  return undefined;
}

async function enqueueRequest<Body>(
  { queue, context }: Scan,
  priority: number,
  sendRequest: () => Promise<Body>,
): Promise<Body> {
  throwIfAborted(context.signal);
  const body = await queue.add(sendRequest, { priority });
  // Yielding sends the next request first, so that parsing overlaps its latency.
  await waitForDelay(0);
  return body;
}

/** HTTP hides symbolic links, so a cycle shows only as a listing that repeats an ancestor's. */
function createSignature(entries: DirectoryEntry[]): string {
  return entries.map(({ name, sizeBytes }) => `${name}/${sizeBytes}`).join('/');
}
