import type { Failure } from './failure';
import { formatBytes, formatCount } from './formatting';
import { LIMITS, type LimitName } from './limits';

const LIMIT_TEXTS: Record<LimitName, string> = {
  filmCount: `This source is over the limit of ${formatCount(LIMITS.filmCount, 'film')}. Choose a smaller folder.`,
  directoryCount: `This source is over the limit of ${formatCount(LIMITS.directoryCount, 'folder')}. Choose a smaller folder.`,
  listingBytes: `A folder listing is over the limit of ${formatBytes(LIMITS.listingBytes)}.`,
  nfoBytes: `An .nfo file is over the limit of ${formatBytes(LIMITS.nfoBytes)}.`,
  imageBytes: `An image is over the limit of ${formatBytes(LIMITS.imageBytes)}.`,
  responseBytes: `The server’s answer is over the limit of ${formatBytes(LIMITS.responseBytes)}.`,
};

const FAILURE_TEXTS: Record<
  Exclude<Failure['kind'], 'limitExceeded'>,
  string
> = {
  cancelled: 'This was cancelled.',
  offline: 'You’re offline. Connect to your home network and try again.',
  timeout: 'The server took too long to answer. It may still be waking up.',
  unreachable:
    'The server can’t be reached. Check that it’s switched on and on the same network.',
  unauthorized:
    'The server’s login is missing or wrong. Check the user name and password.',
  forbidden: 'The server doesn’t allow access to this address.',
  notFound: 'The server has nothing at this address.',
  serverError: 'The server had a problem. Try again in a moment.',
  invalidResponse: 'The server sent an answer that Reelbeam can’t read.',
  rateLimited: 'The server is busy. Try again in a moment.',
  invalidUrl: 'The address must start with http:// or https://.',
  notDirectoryListing:
    'This address opens a web page or a single file, not a folder listing.',
  redirectedElsewhere:
    'This address forwards to a different server. Enter that server’s address instead.',
  notMediaServer:
    'There’s no DLNA media server at this address. If you typed a name, try the server’s IP address.',
  pinnedContainerMissing:
    'The pinned folder is no longer on the server. Pin another folder.',
  filmMissing: 'This film is no longer on the server.',
  filmNotInLibrary:
    'This film isn’t in your library. Open it again from its source.',
  permissionDenied: 'Reelbeam isn’t allowed to use the local network.',
  playbackFailed:
    'The film stopped loading. Check the connection to the server and try again.',
  unsupportedFormat: 'This device doesn’t support its format.',
  receiverUnreachable:
    'The TV isn’t answering. Check that it’s switched on and on the same network.',
  receiverLoadFailed:
    'The TV could not play this file – try re-encoding to a standard MP4.',
  receiverCannotResolveHost:
    'This TV usually can’t find a server by its name. Use the server’s IP address for this source instead.',
  receiverCannotAuthenticate:
    'This folder needs a login, and the TV can’t log in. Play the film here, or add the folder over DLNA.',
  loopbackUrl:
    'The TV can’t reach a localhost address. Use the server’s address on your network instead.',
  connectionLost: 'The connection to the TV was lost.',
  seekUnsupported: 'This TV can’t skip within this film.',
  volumeUnsupported: 'This TV’s volume can only be set with its own remote.',
  commandRejected: 'The TV didn’t accept that. Try its own remote.',
  diskFull: 'There isn’t enough space on this device.',
  transferInterrupted: 'The connection was lost.',
  transferStalled: 'The server stopped sending.',
  appTerminated: 'Reelbeam was closed during the copy.',
  localFileMissing: 'The file is no longer on this device.',
  unexpected: 'Something went wrong. Please try again.',
};

/** Returns the text that the viewer sees for `failure`. */
export function describeFailure(failure: Failure): string {
  return failure.kind === 'limitExceeded'
    ? LIMIT_TEXTS[failure.limitName]
    : FAILURE_TEXTS[failure.kind];
}
