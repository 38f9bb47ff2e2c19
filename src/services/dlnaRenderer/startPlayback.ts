import { ServiceError } from '@/domain/failure';
import { throwIfAborted, waitForDelay } from '../cancellation';
import type { Cast } from '../cast/createCastHolder';
import { LOAD_TIMEOUT_MS } from '../cast/timeouts';
import type { PlaybackMedia } from '../playback/types';
import type { RendererClient } from './createRendererClient';
import { retryQuery } from './rendererErrors';
import { sendLoadCommands } from './sendLoadCommands';
import { hasOtherMedia, type TransportStatus } from './transportStatus';

// The timeouts count polls, so the time that the phone sleeps is excluded.
const POLL_INTERVAL_MS = 500;
/** A TV can pass through STOPPED while it opens a file. */
const MAX_STOPPED_MS = 3000;
const SEEK_TIMEOUT_MS = 10_000;
/** A seek lands on a key frame, which can precede the target by this much. */
const SEEK_TOLERANCE_SEC = 10;

type StartResult = 'started' | 'startedWithoutSeek' | 'replacedByOtherSender';

/** Loads `media`, and resolves once the renderer plays it at its start position. */
export async function startPlayback(
  client: RendererClient,
  media: PlaybackMedia,
  cast: Cast,
): Promise<StartResult> {
  await sendLoadCommands(client, media, cast.signal);
  // A renderer acknowledges and ignores a seek until its position advances.
  const status = await waitForProgress(client, cast.signal);
  if (hasOtherMedia(status, cast.ownUrls)) return 'replacedByOtherSender';

  const { positionSec = 0 } = status;
  const isAtStartPosition =
    positionSec >= media.startPositionSec ||
    (await seekAndConfirm(client, media.startPositionSec, cast.signal));
  return isAtStartPosition ? 'started' : 'startedWithoutSeek';
}

async function waitForProgress(
  client: RendererClient,
  signal: AbortSignal,
): Promise<TransportStatus> {
  let previous: TransportStatus | undefined;
  let hasOpenedFile = false;
  let stoppedMs = 0;
  let elapsedMs = 0;

  while (elapsedMs < LOAD_TIMEOUT_MS && stoppedMs < MAX_STOPPED_MS) {
    const status = await retryQuery(client.fetchStatus, signal);
    if (previous && hasProgressed(previous, status)) return status;
    previous = status;

    const isStopped = status.state === 'stopped';
    hasOpenedFile ||= !isStopped || status.hasError;
    stoppedMs = hasOpenedFile && isStopped ? stoppedMs + POLL_INTERVAL_MS : 0;
    elapsedMs += POLL_INTERVAL_MS;
    await waitForDelay(POLL_INTERVAL_MS, signal);
  }
  throw new ServiceError(
    { kind: 'receiverLoadFailed' },
    `The position did not advance: state=${previous?.state}, elapsedMs=${elapsedMs}`,
  );
}

/** A renderer reports PLAYING, and the previous film's position, for a file that it cannot read. */
function hasProgressed(
  previous: TransportStatus,
  { state, positionSec }: TransportStatus,
): boolean {
  // The viewer has already paused with the TV's remote.
  if (state === 'paused') return Boolean(positionSec);
  if (state !== 'playing' || previous.state !== 'playing') return false;
  // For a renderer that reports no position, the state is the only evidence.
  if (positionSec === undefined) return true;
  return positionSec > (previous.positionSec ?? Infinity);
}

/** Resolves with false if the renderer refuses or ignores the seek. */
async function seekAndConfirm(
  client: RendererClient,
  targetSec: number,
  signal: AbortSignal,
): Promise<boolean> {
  try {
    await client.sendSeek(targetSec);
  } catch {
    throwIfAborted(signal);
    return false;
  }
  for (
    let elapsedMs = 0;
    elapsedMs < SEEK_TIMEOUT_MS;
    elapsedMs += POLL_INTERVAL_MS
  ) {
    const { positionSec = targetSec } = await retryQuery(
      client.fetchStatus,
      signal,
    );
    if (positionSec >= targetSec - SEEK_TOLERANCE_SEC) return true;
    await waitForDelay(POLL_INTERVAL_MS, signal);
  }
  return false;
}
