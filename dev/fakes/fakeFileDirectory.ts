import type { FileDirectory, TransferOptions } from '@/services/files/types';
import type { RemoteFile } from '@/services/http/types';
import { FaultInjector } from './faultInjector';

/**
 * A directory in memory. A transfer has `stepCount` steps, each of which is one
 * call to the fault injector. The preview has no file system, so the URI of a
 * file is the URL that it came from.
 */
export class FakeFileDirectory extends FaultInjector implements FileDirectory {
  readonly requests: RemoteFile[] = [];
  capacityBytes = 64_000_000_000;
  stepCount = 1;
  /** Makes a transfer end without an error, but this much short of its length. */
  missingBytes = 0;
  private readonly files = new Map<string, { url: string; bytes: number }>();

  constructor(public getRemoteSize: (url: string) => number) {
    super();
  }

  async downloadFile(
    remoteFile: RemoteFile,
    localPath: string,
    { signal, onProgress }: TransferOptions,
  ): Promise<void> {
    this.requests.push(remoteFile);
    const { url } = remoteFile;
    const totalBytes = this.getRemoteSize(url);
    for (let step = 1; step <= this.stepCount; step += 1) {
      await this.applyFaults(signal);
      const sentBytes = totalBytes - this.missingBytes;
      const doneBytes = Math.round((sentBytes * step) / this.stepCount);
      this.files.set(localPath, { url, bytes: doneBytes });
      onProgress({ doneBytes, totalBytes });
    }
  }

  getFileUri(localPath: string): string {
    return `${this.files.get(localPath)?.url}#${encodeURIComponent(localPath)}`;
  }

  getFileSize(localPath: string): number | undefined {
    return this.files.get(localPath)?.bytes;
  }

  listFileNames(): string[] {
    return [...this.files.keys()];
  }

  renameFile(localPath: string, newLocalPath: string): void {
    const file = this.files.get(localPath);
    if (!file) throw new Error(`No file: localPath=${localPath}`);
    this.files.delete(localPath);
    this.files.set(newLocalPath, file);
  }

  deleteFile(localPath: string): void {
    this.files.delete(localPath);
  }

  deleteAllFiles(): void {
    this.files.clear();
  }

  getFreeBytes(): number {
    let freeBytes = this.capacityBytes;
    for (const { bytes } of this.files.values()) freeBytes -= bytes;
    return freeBytes;
  }
}
