import { describeFailure } from '@/domain/describeFailure';
import type {
  PlaybackController,
  PlaybackEvent,
} from '@/services/playback/types';
import { snackbarShown } from '../snackbar/slice';
import type { AppThunk } from '../types';
import { getController } from './getController';
import { savePosition } from './savePosition';
import {
  type PlaybackSession,
  selectSession,
  sessionEnded,
  sessionUpdated,
} from './slice';

// For this long after a command, a receiver may still report the old value.
const SEEK_SETTLE_MS = 8000;
const VOLUME_SETTLE_MS = 2500;
/** A seek lands on a key frame, which can be this far from the target. */
const SEEK_TOLERANCE_SEC = 10;

export function handlePlaybackEvent(
  controller: PlaybackController,
  event: PlaybackEvent,
): AppThunk {
  return (dispatch, getState, services) => {
    const session = selectSession(getState());
    if (!session?.isLoadRequested || session.state === 'error') return;
    if (controller !== getController(session, services)) return;

    switch (event.type) {
      case 'state':
        dispatch(sessionUpdated({ state: event.state }));
        break;
      case 'progress':
        dispatch(sessionUpdated(getProgressChanges(session, event)));
        break;
      case 'volume':
        if (isRecent(session.volumeRequestedAt, VOLUME_SETTLE_MS)) break;
        dispatch(sessionUpdated({ volume: event.volume }));
        break;
      case 'warning':
        if (event.failure.kind === 'seekUnsupported') {
          dispatch(
            sessionUpdated({ minSavedPositionSec: session.positionSec }),
          );
        }
        dispatch(snackbarShown(describeFailure(event.failure)));
        break;
      case 'stopped':
        dispatch(savePosition());
        dispatch(sessionEnded());
        break;
      case 'failed':
        dispatch(sessionUpdated({ state: 'error', failure: event.failure }));
        break;
    }
  };
}

function getProgressChanges(
  session: PlaybackSession,
  {
    positionSec,
    durationSec = session.durationSec,
  }: Extract<PlaybackEvent, { type: 'progress' }>,
): Partial<PlaybackSession> {
  if (!isPositionCurrent(session, positionSec)) return { durationSec };
  return {
    positionSec,
    durationSec,
    savesPosition: true,
    seekRequestedAt: undefined,
  };
}

/** Rejects the 0 of an idle receiver, and a position from before a seek. */
function isPositionCurrent(
  session: PlaybackSession,
  positionSec: number,
): boolean {
  if (positionSec <= 0) return false;
  return (
    !isRecent(session.seekRequestedAt, SEEK_SETTLE_MS) ||
    Math.abs(positionSec - session.positionSec) <= SEEK_TOLERANCE_SEC
  );
}

function isRecent(timestamp: number | undefined, maxAgeMs: number): boolean {
  return timestamp !== undefined && Date.now() - timestamp < maxAgeMs;
}
