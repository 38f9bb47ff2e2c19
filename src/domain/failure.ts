import type { LimitName } from './limits';

type RequestFailureKind =
  | 'cancelled'
  | 'offline'
  | 'timeout'
  | 'unreachable'
  | 'unauthorized'
  | 'forbidden'
  | 'notFound'
  | 'serverError'
  | 'invalidResponse';

type SourceFailureKind =
  | 'invalidUrl'
  | 'notDirectoryListing'
  | 'redirectedElsewhere'
  | 'notMediaServer'
  | 'pinnedContainerMissing'
  | 'filmMissing'
  | 'filmNotInLibrary'
  | 'permissionDenied';

type PlaybackFailureKind =
  | 'playbackFailed'
  | 'unsupportedFormat'
  | 'receiverUnreachable'
  | 'receiverLoadFailed'
  | 'receiverCannotResolveHost'
  | 'receiverCannotAuthenticate'
  | 'loopbackUrl'
  | 'connectionLost'
  | 'seekUnsupported'
  | 'volumeUnsupported'
  | 'commandRejected';

type DownloadFailureKind =
  | 'diskFull'
  | 'transferInterrupted'
  | 'transferStalled'
  | 'appTerminated'
  | 'localFileMissing';

/** The cause of a failed operation. It is plain data, so the store can hold it. */
export type Failure =
  | { kind: RequestFailureKind }
  | { kind: SourceFailureKind }
  | { kind: PlaybackFailureKind }
  | { kind: DownloadFailureKind }
  | { kind: 'rateLimited'; retryAfterMs?: number }
  | { kind: 'limitExceeded'; limitName: LimitName }
  | { kind: 'unexpected' };

/** The error that every service throws. `message` is for developers. */
export class ServiceError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure, message: string) {
    super(message);
    this.name = 'ServiceError';
    this.failure = failure;
  }
}

export function getFailure(error: unknown): Failure {
  return error instanceof ServiceError ? error.failure : { kind: 'unexpected' };
}

/** Tells whether the server gave no answer, as opposed to a refusal or a wrong answer. */
export function isConnectionFailure({ kind }: Failure): boolean {
  return kind === 'offline' || kind === 'unreachable' || kind === 'timeout';
}
