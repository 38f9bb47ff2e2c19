import type { RemoteFile } from '../http/types';

export interface TransferProgress {
  doneBytes: number;
  /** The response's Content-Length, if it has one. */
  totalBytes?: number;
}

export interface TransferOptions {
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
}

/** One flat directory on the device. Each `localPath` is a file name in it. */
export interface FileDirectory {
  /**
   * Writes the response body to `localPath`. Rejects as soon as `signal` aborts.
   * The caller supplies the timeout and deletes a partial file.
   */
  downloadFile(
    remoteFile: RemoteFile,
    localPath: string,
    options: TransferOptions,
  ): Promise<void>;
  getFileUri(localPath: string): string;
  /** Returns undefined if the file does not exist. */
  getFileSize(localPath: string): number | undefined;
  listFileNames(): string[];
  renameFile(localPath: string, newLocalPath: string): void;
  /** Does nothing if the file does not exist. */
  deleteFile(localPath: string): void;
  deleteAllFiles(): void;
  getFreeBytes(): number;
}
