import { type Failure, ServiceError } from '@/domain/failure';
import { getStatusFailure } from '@/services/http/assertSuccessStatus';

// expo-file-system has one error code for all of these, so only the text tells them apart.
const HTTP_STATUS_MESSAGE = /\bHTTP (\d{3})\b/;
const DISK_FULL_MESSAGE = /no space left|enough space|out of space/i;

export function createDownloadError(
  cause: unknown,
  hasReceivedBytes: boolean,
): ServiceError {
  if (cause instanceof ServiceError) return cause;
  const message = String(cause);
  return new ServiceError(
    getDownloadFailure(message, hasReceivedBytes),
    `Download failed: cause=${message}`,
  );
}

function getDownloadFailure(
  message: string,
  hasReceivedBytes: boolean,
): Failure {
  const status = HTTP_STATUS_MESSAGE.exec(message)?.[1];
  if (status) return getStatusFailure(Number(status));
  if (DISK_FULL_MESSAGE.test(message)) return { kind: 'diskFull' };
  return { kind: hasReceivedBytes ? 'transferInterrupted' : 'unreachable' };
}
