import { type Directory, File, Paths } from 'expo-file-system';
import type { FileDirectory } from '@/services/files/types';
import { createDownloadError } from './createDownloadError';
import {
  deleteIfExists,
  runDownloadTask,
  type SessionType,
} from './runDownloadTask';

/** `directory` may be missing at any time, since the system purges the cache. */
export function createFileDirectory(
  directory: Directory,
  sessionType: SessionType,
): FileDirectory {
  const directoryUri = directory.uri;
  let transferCount = 0;

  // `new File(directory, name)` leaves brackets unescaped, which Android rejects.
  function getFileUri(localPath: string): string {
    return directoryUri + encodeURIComponent(localPath);
  }

  function getFile(localPath: string): File {
    return new File(getFileUri(localPath));
  }

  return {
    async downloadFile(remoteFile, localPath, { signal, onProgress }) {
      // A cancelled task is cleaned up later, so it must not share its file with a retry.
      transferCount += 1;
      const temporaryFile = getFile(`${transferCount}-${localPath}`);
      let hasReceivedBytes = false;
      try {
        directory.create({ intermediates: true, idempotent: true });
        await runDownloadTask(remoteFile, temporaryFile, sessionType, {
          signal,
          onProgress(progress) {
            hasReceivedBytes = true;
            onProgress(progress);
          },
        });
        deleteIfExists(getFile(localPath));
        temporaryFile.rename(localPath);
      } catch (error) {
        throw createDownloadError(error, hasReceivedBytes);
      }
    },
    getFileUri,
    getFileSize(localPath) {
      const file = getFile(localPath);
      return file.exists ? file.size : undefined;
    },
    // `directory.list()` creates a native object and parses a URL for each file.
    listFileNames: () =>
      directory.exists ? (directory.info().files ?? []) : [],
    renameFile: (localPath, newLocalPath) =>
      getFile(localPath).rename(newLocalPath),
    deleteFile: localPath => deleteIfExists(getFile(localPath)),
    deleteAllFiles: () => deleteIfExists(directory),
    getFreeBytes: () => Paths.availableDiskSpace,
  };
}
