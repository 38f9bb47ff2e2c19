import { ServiceError } from '@/domain/failure';
import { LIMITS } from '@/domain/limits';
import type { HttpClient, RemoteFile } from '../http/types';
import { type FileChunk, requestRange } from './requestRange';

/** Parsers read a few bytes at a time, so each request reads this far ahead. */
const READ_AHEAD_BYTES = 64 * 1024;

export interface RangeReader {
  fileSizeBytes: number;
  /** `end` is exclusive. */
  readBytes(start: number, end: number): Promise<Uint8Array>;
}

/** Gives random access to `file`. All its requests together are limited to `responseBytes`. */
export async function openRangeReader(
  httpClient: HttpClient,
  file: RemoteFile,
  signal: AbortSignal,
): Promise<RangeReader> {
  const chunks: FileChunk[] = [];
  let requestedBytes = 0;

  async function fetchChunk(start: number, end: number): Promise<FileChunk> {
    requestedBytes += end - start;
    if (requestedBytes > LIMITS.responseBytes) {
      throw new ServiceError(
        { kind: 'limitExceeded', limitName: 'responseBytes' },
        `The file headers are too large: requestedBytes=${requestedBytes}`,
      );
    }
    const chunk = await requestRange(httpClient, file, { start, end }, signal);
    chunks.push(chunk);
    return chunk;
  }

  const { fileSizeBytes } = await fetchChunk(0, READ_AHEAD_BYTES);
  if (fileSizeBytes === undefined) {
    throw new ServiceError(
      { kind: 'invalidResponse' },
      'The Content-Range header states no file size',
    );
  }

  return {
    fileSizeBytes,
    async readBytes(start, end) {
      const chunkEnd = Math.min(end + READ_AHEAD_BYTES, fileSizeBytes);
      const chunk =
        chunks.find(cachedChunk => containsRange(cachedChunk, start, end)) ??
        (await fetchChunk(start, chunkEnd));
      if (!containsRange(chunk, start, end)) {
        throw new ServiceError(
          { kind: 'invalidResponse' },
          `The response lacks the requested range: start=${start}, end=${end}`,
        );
      }
      return chunk.bytes.subarray(start - chunk.start, end - chunk.start);
    },
  };
}

function containsRange(chunk: FileChunk, start: number, end: number): boolean {
  return chunk.start <= start && end <= chunk.start + chunk.bytes.length;
}
