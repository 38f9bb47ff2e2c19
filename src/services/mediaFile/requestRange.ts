import { SOURCE_TIMEOUT_MS } from '@/domain/limits';
import { assertSuccessStatus } from '../http/assertSuccessStatus';
import type { HttpClient, RemoteFile } from '../http/types';

const PARTIAL_CONTENT_STATUS = 206;
const CONTENT_RANGE = /(\d+)-\d+\/(\d+)?/;

export interface ByteRange {
  start: number;
  /** Exclusive. */
  end: number;
}

export interface FileChunk {
  start: number;
  bytes: Uint8Array;
  /** Absent if the server does not state it. */
  fileSizeBytes?: number;
}

/**
 * The result can differ from `range`. A server that ignores Range sends the whole
 * file, which `httpClient` refuses with `limitExceeded` unless the file is small.
 */
export async function requestRange(
  httpClient: HttpClient,
  file: RemoteFile,
  range: ByteRange,
  signal: AbortSignal | undefined,
): Promise<FileChunk> {
  const response = await httpClient.requestBytes({
    url: file.url,
    headers: {
      ...file.headers,
      Range: `bytes=${range.start}-${range.end - 1}`,
    },
    timeoutMs: SOURCE_TIMEOUT_MS,
    signal,
  });
  assertSuccessStatus(response);

  const { status, headers, body: bytes } = response;
  if (status !== PARTIAL_CONTENT_STATUS) {
    return { start: 0, bytes, fileSizeBytes: bytes.length };
  }
  const [, start = range.start, size] =
    CONTENT_RANGE.exec(headers['content-range'] ?? '') ?? [];
  return {
    start: Number(start),
    bytes,
    fileSizeBytes: Number(size) || undefined,
  };
}
