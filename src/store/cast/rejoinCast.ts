import { isAnyOf } from '@reduxjs/toolkit';
import { getFailure } from '@/domain/failure';
import { setWatched } from '../filmUserData/thunks';
import { savePosition } from '../playback/savePosition';
import { transferPlayback } from '../playback/session';
import {
  selectCastSession,
  sessionEnded,
  sessionStarted,
  sessionUpdated,
} from '../playback/slice';
import { runCancellable } from '../runCancellable';
import type { AsyncAppThunk } from '../types';
import { castSaved, selectSavedCast } from './savedCastSlice';

/** Restores the remote after a launch or a screen lock. If the TV has moved on, the cast ends quietly. */
export function rejoinCast(): AsyncAppThunk {
  return async (dispatch, getState) => {
    const session = selectCastSession(getState());
    if (session?.state === 'connecting' || session?.state === 'ended') return;
    if (session?.failure && session.failure.kind !== 'connectionLost') return;

    const outcome = await dispatch(rejoinReceiver());
    if (outcome === 'notPlaying') dispatch(sessionEnded());
  };
}

/** Answers Reconnect after a lost connection. If the TV has stopped, the film is cast again. */
export function reconnectCast(): AsyncAppThunk {
  return async (dispatch, getState) => {
    const device = selectCastSession(getState())?.device;
    dispatch(sessionUpdated({ state: 'connecting', failure: undefined }));
    const outcome = await dispatch(rejoinReceiver());
    if (outcome === 'notPlaying') await dispatch(transferPlayback(device));
  };
}

type RejoinOutcome = 'rejoined' | 'ended' | 'notPlaying' | 'unknown';

/** Takes over the status of the saved cast's receiver, without reloading the film. */
function rejoinReceiver(): AsyncAppThunk<RejoinOutcome> {
  return async (dispatch, getState, { castService }) => {
    const savedCast = selectSavedCast(getState());
    if (!savedCast) return 'unknown';
    const { device, item, streamUrl } = savedCast;

    try {
      const status = await dispatch(
        runCancellable(isAnyOf(sessionStarted, sessionEnded), () =>
          castService.rejoinSession(device, streamUrl),
        ),
      );
      if (!status) return 'notPlaying';
      if (status.state === 'ended') {
        dispatch(sessionEnded());
        if (item.filmId) dispatch(setWatched(item.filmId, true));
        return 'ended';
      }

      const savesPosition = status.positionSec > 0;
      dispatch(
        sessionStarted({
          ...status,
          item,
          device,
          isLoadRequested: true,
          savesPosition,
        }),
      );
      dispatch(castSaved(savedCast));
      dispatch(savePosition());
      return 'rejoined';
    } catch (error) {
      if (getFailure(error).kind !== 'cancelled') {
        // After a launch there is no session to update, so the viewer sees nothing.
        const failure = { kind: 'connectionLost' } as const;
        dispatch(sessionUpdated({ state: 'error', failure }));
      }
      return 'unknown';
    }
  };
}
