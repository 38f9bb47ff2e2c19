import { ServiceError } from '@/domain/failure';
import { LIMITS } from '@/domain/limits';
import type { RemoteFile } from '../http/types';
import { transferFile } from './transferFile';
import type { FileDirectory } from './types';

const IMAGE_TIMEOUT_MS = 60_000;

/** Resolves with the size of the stored image in bytes. */
export function downloadImage(
  directory: FileDirectory,
  image: RemoteFile,
  localPath: string,
  signal: AbortSignal,
): Promise<number> {
  const deadline = Date.now() + IMAGE_TIMEOUT_MS;
  return transferFile(directory, image, localPath, {
    signal,
    onProgress({ doneBytes, totalBytes = 0 }) {
      if (Math.max(doneBytes, totalBytes) > LIMITS.imageBytes) {
        throw new ServiceError(
          { kind: 'limitExceeded', limitName: 'imageBytes' },
          `Image too large: doneBytes=${doneBytes}, totalBytes=${totalBytes}`,
        );
      }
      if (Date.now() > deadline) {
        throw new ServiceError(
          { kind: 'timeout' },
          `Image download timed out: timeoutMs=${IMAGE_TIMEOUT_MS}`,
        );
      }
    },
  });
}
