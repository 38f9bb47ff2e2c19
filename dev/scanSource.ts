// Prints what the app finds on a server, without the movie database.
import { encodeContainerPath } from '@/domain/containerPath';
import { createFilmRecord } from '@/domain/createFilmRecord';
import { describeFailure } from '@/domain/describeFailure';
import { getFailure, ServiceError } from '@/domain/failure';
import type { ScannedFile } from '@/domain/film';
import { parseSourceAddress } from '@/domain/parseSourceAddress';
import { resolveMetadata } from '@/domain/resolveMetadata';
import type { DlnaSource, HttpSource, Source } from '@/domain/source';
import { createDlnaClient } from '@/services/dlna/createDlnaClient';
import { scanPinnedContainer } from '@/services/dlna/scanPinnedContainer';
import { axiosHttpClient } from '@/services/http/axiosHttpClient';
import { createHttpDirectoryClient } from '@/services/httpDirectory/createHttpDirectoryClient';
import { createNodeUdpSocket } from './createNodeUdpSocket';

interface ScanResult {
  source: Source;
  files: ScannedFile[];
}

const USAGE = `Usage: npm run --silent scan -- <url>
       npm run --silent scan -- --dlna <description-url> [container title …]`;

const SOURCE_FIELDS = {
  id: 'scan',
  name: 'scan',
  includeSubdirectories: true,
  createdAt: 0,
};

async function scanHttpSource(addressText: string): Promise<ScanResult> {
  const address = parseSourceAddress(addressText);
  if (!address) {
    throw new ServiceError(
      { kind: 'invalidUrl' },
      '<url> is not an http(s) URL',
    );
  }
  const source: HttpSource = {
    ...SOURCE_FIELDS,
    mode: 'http',
    host: new URL(address.baseUrl).hostname,
    baseUrl: address.baseUrl,
    hasCredentials: address.credentials !== undefined,
  };
  const files = await createHttpDirectoryClient(axiosHttpClient).scanDirectory({
    ...address,
    includeSubdirectories: source.includeSubdirectories,
  });
  return { source, files };
}

async function scanDlnaSource(
  descriptionUrl: string,
  containerTitles: string[],
): Promise<ScanResult> {
  const client = createDlnaClient({
    httpClient: axiosHttpClient,
    createUdpSocket: createNodeUdpSocket,
  });
  const server = await client.describeServer(descriptionUrl);
  const source: DlnaSource = {
    ...SOURCE_FIELDS,
    ...server,
    mode: 'dlna',
    pinnedPath: encodeContainerPath(containerTitles),
  };
  const { files } = await scanPinnedContainer(client, server, source);
  return { source, files };
}

/** Returns undefined if the arguments match neither form in `USAGE`. */
function startScan(
  commandArguments: string[],
): Promise<ScanResult> | undefined {
  if (commandArguments[0] === '--dlna') {
    const [, descriptionUrl, ...containerTitles] = commandArguments;
    return descriptionUrl
      ? scanDlnaSource(descriptionUrl, containerTitles)
      : undefined;
  }
  const [url, ...extraArguments] = commandArguments;
  if (!url || url.startsWith('-') || extraArguments.length > 0)
    return undefined;
  return scanHttpSource(url);
}

/** An unknown value is null, so that every row has the same keys. */
function createRow(source: Source, file: ScannedFile): Record<string, unknown> {
  const film = createFilmRecord(source, file, undefined, Date.now());
  const metadata = resolveMetadata(film, undefined, false);
  return {
    relativePath: film.relativePath,
    streamUrl: film.streamUrl,
    title: metadata.title,
    year: metadata.year ?? null,
    runtimeMin: metadata.runtimeMin ?? null,
    genres: metadata.genres,
    plot: metadata.plot,
    posterUri: metadata.posterUri ?? null,
    backdropUri: metadata.backdropUri ?? null,
  };
}

function printFilms({ source, files }: ScanResult): void {
  const rows = [...files]
    .sort((a, b) => (a.relativePath < b.relativePath ? -1 : 1))
    .map(file => createRow(source, file));
  console.log(JSON.stringify(rows, null, 2));
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

const scan = startScan(process.argv.slice(2));
if (scan) {
  scan.then(printFilms, (error: Error) =>
    reportFailure(`${describeFailure(getFailure(error))}\n${error.message}`),
  );
} else {
  reportFailure(USAGE);
}
