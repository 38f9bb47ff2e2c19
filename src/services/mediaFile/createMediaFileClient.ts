import { getFailure, ServiceError } from '@/domain/failure';
import { SOURCE_TIMEOUT_MS } from '@/domain/limits';
import type { MediaFormat } from '@/domain/mediaFormat';
import type { HttpClient, RemoteFile } from '../http/types';
import { runInAbortScope } from '../runInAbortScope';
import { openRangeReader } from './openRangeReader';
import { readMediaFormat } from './readMediaFormat';
import { requestRange } from './requestRange';
import type { MediaFileClient } from './types';

/** Covers all the requests of one `fetchMediaFormat` call. */
const PROBE_TIMEOUT_MS = 8000;

export function createMediaFileClient(httpClient: HttpClient): MediaFileClient {
  return {
    fetchFileSize: async (file, signal) =>
      (await fetchSizeByHead(httpClient, file, signal)) ??
      fetchSizeByRange(httpClient, file, signal),
    fetchMediaFormat: (file, signal) =>
      fetchMediaFormat(httpClient, file, signal),
  };
}

/** Some servers refuse HEAD, answer it with a length of 0, or close the connection. */
async function fetchSizeByHead(
  httpClient: HttpClient,
  file: RemoteFile,
  signal: AbortSignal | undefined,
): Promise<number | undefined> {
  try {
    const { status, headers } = await httpClient.requestText({
      ...file,
      method: 'HEAD',
      timeoutMs: SOURCE_TIMEOUT_MS,
      signal,
    });
    const sizeBytes = Number(headers['content-length']);
    return status === 200 && sizeBytes > 0 ? sizeBytes : undefined;
  } catch (error) {
    if (getFailure(error).kind === 'unreachable') return undefined;
    throw error;
  }
}

async function fetchSizeByRange(
  httpClient: HttpClient,
  file: RemoteFile,
  signal: AbortSignal | undefined,
): Promise<number | undefined> {
  try {
    const range = { start: 0, end: 1 };
    const chunk = await requestRange(httpClient, file, range, signal);
    return chunk.fileSizeBytes;
  } catch (error) {
    // The server ignored Range, and `httpClient` aborted the transfer.
    if (getFailure(error).kind === 'limitExceeded') return undefined;
    throw error;
  }
}

function fetchMediaFormat(
  httpClient: HttpClient,
  file: RemoteFile,
  signal: AbortSignal | undefined,
): Promise<MediaFormat> {
  return runInAbortScope(signal, async scope => {
    const timer = setTimeout(() => scope.abort(), PROBE_TIMEOUT_MS);
    try {
      const reader = await openRangeReader(httpClient, file, scope.signal);
      return await readMediaFormat(reader);
    } catch (error) {
      const isTimeout = scope.signal.aborted && !signal?.aborted;
      if (!isTimeout) throw error;
      throw new ServiceError(
        { kind: 'timeout' },
        `The format probe timed out: timeoutMs=${PROBE_TIMEOUT_MS}`,
      );
    } finally {
      clearTimeout(timer);
    }
  });
}
