import { ServiceError } from '@/domain/failure';
import { SOURCE_TIMEOUT_MS } from '@/domain/limits';
import { subscribeToAbort } from '../cancellation';
import type { RemoteFile } from '../http/types';
import type { FileDirectory, TransferOptions, TransferProgress } from './types';

const STALL_CHECK_INTERVAL_MS = 5000;

/**
 * Downloads `remoteFile` whole and resolves with its size in bytes, or rejects
 * and leaves no file. An error thrown by `onProgress` ends the transfer.
 */
export async function transferFile(
  directory: FileDirectory,
  remoteFile: RemoteFile,
  localPath: string,
  { signal, onProgress }: TransferOptions,
): Promise<number> {
  const controller = new AbortController();
  let abortError: unknown;
  let expectedBytes: number | undefined;
  let idleMs = 0;

  function abortTransfer(error: unknown): void {
    abortError ??= error;
    controller.abort();
  }

  function handleProgress(progress: TransferProgress): void {
    idleMs = 0;
    expectedBytes = progress.totalBytes;
    try {
      onProgress(progress);
    } catch (error) {
      abortTransfer(error);
    }
  }

  // Idle time is counted in ticks, not by the clock: iOS suspends timers and
  // progress events in the background while the transfer itself continues.
  const stallTimer = setInterval(() => {
    idleMs += STALL_CHECK_INTERVAL_MS;
    if (idleMs <= SOURCE_TIMEOUT_MS) return;
    const message = `Transfer stalled: idleMs=${idleMs}`;
    abortTransfer(new ServiceError({ kind: 'transferStalled' }, message));
  }, STALL_CHECK_INTERVAL_MS);
  const unsubscribe = subscribeToAbort(signal, () => controller.abort());

  try {
    await directory.downloadFile(remoteFile, localPath, {
      signal: controller.signal,
      onProgress: handleProgress,
    });
    if (abortError) throw abortError;
    return verifySize(directory.getFileSize(localPath), expectedBytes);
  } catch (error) {
    directory.deleteFile(localPath);
    throw abortError ?? error;
  } finally {
    clearInterval(stallTimer);
    unsubscribe();
  }
}

function verifySize(
  sizeBytes: number | undefined,
  expectedBytes: number | undefined,
): number {
  if (!sizeBytes || sizeBytes !== (expectedBytes ?? sizeBytes)) {
    throw new ServiceError(
      { kind: 'transferInterrupted' },
      `Incomplete file: sizeBytes=${sizeBytes}, expectedBytes=${expectedBytes}`,
    );
  }
  return sizeBytes;
}
