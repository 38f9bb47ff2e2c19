import {
  type CastSession,
  MediaPlayerIdleReason,
  MediaPlayerState,
  type MediaStatus,
} from 'react-native-google-cast';
import { ServiceError } from '@/domain/failure';
import type { ReceiverStatus } from '@/services/cast/types';
import { rejectOnTimeout } from './foregroundTimeout';

const STATUS_TIMEOUT_MS = 5000;

type ActiveState = Exclude<ReceiverStatus['state'], 'ended'>;

/** What a media status says about one film. */
export type FilmState =
  ActiveState | 'finished' | 'error' | 'idle' | 'otherMedia';

export function getFilmState(
  status: MediaStatus | null,
  streamUrl: string,
): FilmState {
  // A receiver can omit `mediaInfo` when the media has not changed.
  if (status?.mediaInfo && status.mediaInfo.contentId !== streamUrl) {
    return 'otherMedia';
  }
  switch (status?.playerState) {
    case MediaPlayerState.PLAYING:
      return 'playing';
    case MediaPlayerState.PAUSED:
      return 'paused';
    case MediaPlayerState.LOADING:
    case MediaPlayerState.BUFFERING:
      return 'buffering';
  }
  switch (status?.idleReason) {
    case MediaPlayerIdleReason.FINISHED:
      return 'finished';
    case MediaPlayerIdleReason.ERROR:
      return 'error';
    default:
      return 'idle';
  }
}

export function isActiveState(state: FilmState): state is ActiveState {
  return state === 'buffering' || state === 'playing' || state === 'paused';
}

/** Asks the receiver. `getMediaStatus` alone reads a cache, which is null or stale after a resume. */
export async function fetchMediaStatus({
  client,
}: CastSession): Promise<MediaStatus | null> {
  await rejectOnTimeout(client.requestStatus(), STATUS_TIMEOUT_MS);
  return client.getMediaStatus();
}

/** Reads values that the SDK keeps on the phone, so it causes no network traffic. */
export async function readPlaybackValues(
  session: CastSession,
  status: MediaStatus | null,
): Promise<{ positionSec: number; durationSec?: number; volume: number }> {
  const [positionSec, volume] = await Promise.all([
    // `status.streamPosition` is stale during steady playback.
    session.client.getStreamPosition(),
    // `status.volume` is the stream's volume, not the device's.
    session.getVolume(),
  ]);
  const durationSec = status?.mediaInfo?.streamDuration ?? 0;
  return {
    positionSec: positionSec ?? 0,
    durationSec: durationSec > 0 ? durationSec : undefined,
    volume,
  };
}

/** Resolves with undefined unless the receiver plays `streamUrl` or has finished it. */
export async function fetchReceiverStatus(
  session: CastSession,
  streamUrl: string,
): Promise<ReceiverStatus | undefined> {
  try {
    const status = await fetchMediaStatus(session);
    const state = getFilmState(status, streamUrl);
    // Without `mediaInfo`, the finished media can be another sender's.
    if (state === 'finished' && status?.mediaInfo) {
      return { state: 'ended', positionSec: 0 };
    }
    if (!isActiveState(state)) return undefined;
    return { state, ...(await readPlaybackValues(session, status)) };
  } catch (error) {
    throw new ServiceError(
      { kind: 'connectionLost' },
      `The Cast status request failed: cause=${String(error)}`,
    );
  }
}
