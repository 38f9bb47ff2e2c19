import GoogleCast, {
  type CastSession,
  type MediaStatus,
} from 'react-native-google-cast';
import { subscribeToAbort } from '@/services/cancellation';
import { LOAD_TIMEOUT_MS } from '@/services/cast/timeouts';
import type { PlaybackEvent } from '@/services/playback/types';
import { setForegroundTimeout } from './foregroundTimeout';
import {
  fetchMediaStatus,
  type FilmState,
  getFilmState,
  isActiveState,
  readPlaybackValues,
} from './mediaStatus';

const POLL_INTERVAL_MS = 1000;
/** The SDK resumes a suspended session by itself. After this long the session is lost. */
export const RESUME_TIMEOUT_MS = 15_000;

/** Matches the session error after the TV closed the receiver application or launched another. */
const APPLICATION_STOPPED_PATTERN = /not.running|application.stopped|\b2055\b/i;

const LOAD_FAILED: PlaybackEvent = {
  type: 'failed',
  failure: { kind: 'receiverLoadFailed' },
};
const PLAYBACK_FAILED: PlaybackEvent = {
  type: 'failed',
  failure: { kind: 'playbackFailed' },
};
const CONNECTION_LOST: PlaybackEvent = {
  type: 'failed',
  failure: { kind: 'connectionLost' },
};

interface MonitorOptions {
  session: CastSession;
  streamUrl: string;
  isConnected: () => Promise<boolean>;
  onEvent: (event: PlaybackEvent) => void;
  /** Receives the last event: `ended`, `stopped` or `failed`. */
  onFinalEvent: (event: PlaybackEvent) => void;
  signal: AbortSignal;
}

/**
 * Reports one film's playback until a final event or until `signal` aborts.
 *
 * The device volume has no event, so it is polled. So is the position:
 * on Android, adding or removing an `onMediaProgressUpdated` listener without
 * a session causes a "No session" rejection that the caller cannot catch.
 */
export function monitorPlayback(options: MonitorOptions): void {
  const { session, streamUrl, isConnected, onEvent, onFinalEvent } = options;
  let isMonitoring = true;
  /** Undefined until the receiver has reported this film. */
  let reportedState: FilmState | undefined;
  let hasProgressed = false;
  let clearResumeTimeout: (() => void) | undefined;

  const clearLoadTimeout = setForegroundTimeout(
    () => finishMonitoring(LOAD_FAILED),
    LOAD_TIMEOUT_MS,
  );
  const subscriptions = [
    session.client.onMediaStatusUpdated(handleStatus),
    GoogleCast.getSessionManager().onSessionEnded((_, error) => {
      const isDeliberate = !error || APPLICATION_STOPPED_PATTERN.test(error);
      finishMonitoring(isDeliberate ? { type: 'stopped' } : CONNECTION_LOST);
    }),
  ];
  let pollTimer = setTimeout(pollReceiver, 0);
  subscribeToAbort(options.signal, stopMonitoring);

  function handleStatus(status: MediaStatus | null): void {
    const state = getFilmState(status, streamUrl);
    if (!needsConfirmation(state)) handleFilmState(state);
  }

  function handleFilmState(state: FilmState): void {
    if (isActiveState(state)) {
      if (state !== 'buffering') clearLoadTimeout();
      if (state !== reportedState) emitEvent({ type: 'state', state });
      reportedState = state;
    } else if (state === 'error') {
      finishMonitoring(hasProgressed ? PLAYBACK_FAILED : LOAD_FAILED);
    } else if (reportedState) {
      // Before this film's first status, any other state describes the replaced film.
      finishMonitoring(
        state === 'finished'
          ? { type: 'state', state: 'ended' }
          : { type: 'stopped' },
      );
    }
  }

  async function pollReceiver(): Promise<void> {
    const isReachable = await reportPlayback().catch(() => false);
    if (!isMonitoring) return;
    if (isReachable) {
      clearResumeTimeout?.();
      clearResumeTimeout = undefined;
    } else {
      clearResumeTimeout ??= setForegroundTimeout(
        () => finishMonitoring(CONNECTION_LOST),
        RESUME_TIMEOUT_MS,
      );
    }
    pollTimer = setTimeout(pollReceiver, POLL_INTERVAL_MS);
  }

  /** Resolves with false if the session is not connected. */
  async function reportPlayback(): Promise<boolean> {
    if (!(await isConnected())) return false;
    const cachedStatus = await session.client.getMediaStatus();
    const status = needsConfirmation(getFilmState(cachedStatus, streamUrl))
      ? await fetchMediaStatus(session)
      : cachedStatus;
    const state = getFilmState(status, streamUrl);
    handleFilmState(state);

    const { volume, ...progress } = await readPlaybackValues(session, status);
    emitEvent({ type: 'volume', volume });
    if (
      (state === 'playing' || state === 'paused') &&
      progress.positionSec > 0
    ) {
      hasProgressed = true;
      emitEvent({ type: 'progress', ...progress });
    }
    return true;
  }

  function emitEvent(event: PlaybackEvent): void {
    if (isMonitoring) onEvent(event);
  }

  function finishMonitoring(event: PlaybackEvent): void {
    if (!isMonitoring) return;
    stopMonitoring();
    onFinalEvent(event);
  }

  function stopMonitoring(): void {
    if (!isMonitoring) return;
    isMonitoring = false;
    clearTimeout(pollTimer);
    clearLoadTimeout();
    clearResumeTimeout?.();
    for (const subscription of subscriptions) subscription.remove();
  }
}

/** A late status of the replaced film and the null status of a reconnection also give these states. */
function needsConfirmation(state: FilmState): boolean {
  return state === 'idle' || state === 'otherMedia';
}
