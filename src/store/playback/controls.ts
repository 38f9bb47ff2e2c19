import type { PlaybackController } from '@/services/playback/types';
import { reportError } from '../snackbar/thunks';
import type { AsyncAppThunk } from '../types';
import { getController } from './getController';
import {
  isControllable,
  type PlaybackSession,
  selectSession,
  sessionUpdated,
} from './slice';

export const SKIP_SEC = 30;

export type SkipDirection = 'back' | 'forward';

type SessionChanges = Partial<PlaybackSession>;

export function togglePlayback(): AsyncAppThunk {
  return async (dispatch, getState) => {
    const state = selectSession(getState())?.state;
    const isPaused = state === 'paused';
    await dispatch(
      sendCommand({
        send: player =>
          isPaused ? player.resumePlayback() : player.pausePlayback(),
        changes: { state: isPaused ? 'playing' : 'paused' },
        rollback: { state },
      }),
    );
  };
}

export function seekToPosition(requestedSec: number): AsyncAppThunk {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    if (!session) return;
    // Some receivers ignore a seek to the very end.
    const lastSec = (session.durationSec ?? Infinity) - 1;
    const positionSec = Math.max(0, Math.min(requestedSec, lastSec));
    await dispatch(
      sendCommand({
        send: player => player.seekToPosition(positionSec),
        changes: { positionSec, seekRequestedAt: Date.now() },
        rollback: {
          positionSec: session.positionSec,
          seekRequestedAt: undefined,
        },
      }),
    );
  };
}

/** Skips from the last requested position, so repeated skips add up. */
export function skipPlayback(direction: SkipDirection): AsyncAppThunk {
  const offsetSec = direction === 'back' ? -SKIP_SEC : SKIP_SEC;
  return (dispatch, getState) => {
    const { positionSec = 0 } = selectSession(getState()) ?? {};
    return dispatch(seekToPosition(positionSec + offsetSec));
  };
}

export function setVolume(requestedVolume: number): AsyncAppThunk {
  const volume = Math.max(0, Math.min(requestedVolume, 1));
  return (dispatch, getState) =>
    dispatch(
      sendCommand({
        send: player => player.setVolume(volume),
        changes: { volume, volumeRequestedAt: Date.now() },
        rollback: { volume: selectSession(getState())?.volume },
      }),
    );
}

interface Command {
  send: (player: PlaybackController) => Promise<void>;
  /** Shown at once, since a receiver takes a moment to answer. */
  changes: SessionChanges;
  /** Shown if the player refuses. */
  rollback: SessionChanges;
}

function sendCommand({ send, changes, rollback }: Command): AsyncAppThunk {
  return async (dispatch, getState, services) => {
    const session = selectSession(getState());
    if (!session || !isControllable(session)) return;

    dispatch(sessionUpdated(changes));
    try {
      await send(getController(session, services));
    } catch (error) {
      const current = selectSession(getState());
      if (current?.item !== session.item || !isControllable(current)) return;
      dispatch(sessionUpdated(rollback));
      dispatch(reportError(error));
    }
  };
}
