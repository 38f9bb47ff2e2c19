import {
  createVideoPlayer,
  type PlayerError,
  type PlayingChangeEventPayload,
  type StatusChangeEventPayload,
  type TimeUpdateEventPayload,
  type VideoPlayer as ExpoPlayer,
} from 'expo-video';
import { escapeUrl } from '@/domain/escapeUrl';
import type { Failure } from '@/domain/failure';
import type { PlaybackEvent, PlaybackMedia } from '@/services/playback/types';
import { createStateReporter, type PlayerState } from './createStateReporter';

const PROGRESS_INTERVAL_SEC = 0.5;
// expo-video passes on no error code, only the text of AVFoundation or ExoPlayer.
const UNSUPPORTED_FORMAT_MESSAGE =
  /Cannot (Open|Decode)|None of the available extractors|format_supported=NO/;

let nextSessionId = 1;

export interface VideoSession {
  id: number;
  player: ExpoPlayer;
  resumePlayback(): void;
  pausePlayback(): void;
  seekToPosition(positionSec: number): void;
  /** No event follows, and `player` must not be used again. */
  releasePlayer(): void;
}

/**
 * Plays one film on a player of its own. expo-video's events do not name their
 * source, so a reused player would attribute late events to the next film.
 */
export function createVideoSession(
  { url, headers, title, startPositionSec }: PlaybackMedia,
  emit: (event: PlaybackEvent) => void,
): VideoSession {
  const player = createVideoPlayer({
    uri: escapeUrl(url),
    headers,
    metadata: { title },
  });
  const { reportState, cancelTimer } = createStateReporter(emit, () =>
    reportFailure({ kind: 'playbackFailed' }),
  );
  let initialPositionSec = startPositionSec;
  let reportedPositionSec: number | undefined;
  let hasLoaded = false;
  let hasEnded = false;
  let isReady = false;
  let isPlaying = false;
  let isPauseRequested = false;

  function getState(): PlayerState {
    if (hasEnded) return 'ended';
    if (isPlaying) return 'playing';
    return isReady || isPauseRequested ? 'paused' : 'buffering';
  }

  function handleStatusChange(event: StatusChangeEventPayload): void {
    if (event.status === 'error') {
      reportFailure(getPlayerFailure(event.error));
      return;
    }
    isReady = event.status === 'readyToPlay';
    if (isReady && !hasLoaded) {
      hasLoaded = true;
      if (initialPositionSec > 0) player.currentTime = initialPositionSec;
      if (!isPauseRequested) player.play();
    }
    reportState(getState());
  }

  function handlePlayingChange(event: PlayingChangeEventPayload): void {
    isPlaying = event.isPlaying;
    // The picture-in-picture window and headphones can also start playback.
    if (isPlaying) {
      isPauseRequested = false;
      hasEnded = false;
    }
    reportState(getState());
  }

  function handlePlayToEnd(): void {
    // A file that ends before it was ever ready has nothing playable, and was not watched.
    if (!hasLoaded) {
      reportFailure({ kind: 'unsupportedFormat' });
      return;
    }
    hasEnded = true;
    reportState(getState());
  }

  function handleTimeUpdate({ currentTime }: TimeUpdateEventPayload): void {
    const isRealPosition = hasLoaded && currentTime > 0;
    if (!isRealPosition || currentTime === reportedPositionSec) return;
    reportedPositionSec = currentTime;
    // An unknown duration is 0 on iOS and negative on Android.
    const durationSec = player.duration > 0 ? player.duration : undefined;
    emit({ type: 'progress', positionSec: currentTime, durationSec });
  }

  function reportFailure(failure: Failure): void {
    stopPlayer();
    emit({ type: 'failed', failure });
  }

  function stopPlayer(): void {
    for (const subscription of subscriptions) subscription.remove();
    cancelTimer();
    player.timeUpdateEventInterval = 0;
    player.pause();
  }

  const subscriptions = [
    player.addListener('statusChange', handleStatusChange),
    player.addListener('playingChange', handlePlayingChange),
    player.addListener('playToEnd', handlePlayToEnd),
    player.addListener('timeUpdate', handleTimeUpdate),
  ];
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC;
  reportState('buffering');

  return {
    id: nextSessionId++,
    player,
    resumePlayback() {
      isPauseRequested = false;
      if (hasLoaded) player.play();
      reportState(getState());
    },
    pausePlayback() {
      isPauseRequested = true;
      player.pause();
      reportState(getState());
    },
    seekToPosition(positionSec) {
      if (hasLoaded) player.currentTime = positionSec;
      else initialPositionSec = positionSec;
    },
    releasePlayer() {
      stopPlayer();
      player.release();
    },
  };
}

function getPlayerFailure(error: PlayerError | undefined): Failure {
  const isUnsupported = UNSUPPORTED_FORMAT_MESSAGE.test(error?.message ?? '');
  return { kind: isUnsupported ? 'unsupportedFormat' : 'playbackFailed' };
}
