import {
  type DownloadProgress,
  type DownloadTaskOptions,
  File,
} from 'expo-file-system';
import { escapeUrl } from '@/domain/escapeUrl';
import { rejectOnAbort } from '@/services/cancellation';
import type { TransferOptions } from '@/services/files/types';
import type { RemoteFile } from '@/services/http/types';

const CANCEL_CLEANUP_DELAY_MS = 2000;

export type SessionType = NonNullable<DownloadTaskOptions['sessionType']>;

/** Writes the response body to `file`, or rejects and deletes `file`. */
export async function runDownloadTask(
  { url, headers }: RemoteFile,
  file: File,
  sessionType: SessionType,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  let contentLength: number | undefined;

  function handleProgress(progress: DownloadProgress): void {
    if (signal.aborted) return;
    // The last event reports the size of the file as the total, even if it is truncated.
    contentLength ??= progress.totalBytes;
    const doneBytes = progress.bytesWritten;
    // An unknown length is -1, and a decompressed body exceeds its length.
    const totalBytes = doneBytes <= contentLength ? contentLength : undefined;
    onProgress({ doneBytes, totalBytes });
  }

  const task = File.createDownloadTask(escapeUrl(url), file, {
    headers,
    sessionType,
    signal,
    onProgress: handleProgress,
  });

  function discardTask(): void {
    task.release();
    deleteIfExists(file);
  }

  try {
    // On Android a task that is cancelled between two reads never settles.
    await rejectOnAbort(task.downloadAsync(), signal);
    task.release();
  } catch (error) {
    if (signal.aborted) {
      deleteIfExists(file);
      // Android loses a cancel that precedes the request, and then still creates
      // the file. Releasing the task ends the request once it has started.
      setTimeout(discardTask, CANCEL_CLEANUP_DELAY_MS);
    } else {
      discardTask();
    }
    throw error;
  }
}

export function deleteIfExists(entry: Pick<File, 'exists' | 'delete'>): void {
  if (entry.exists) entry.delete();
}
