import { isAnyOf } from '@reduxjs/toolkit';
import { getFailure } from '@/domain/failure';
import { createFilmItem } from '../playback/playbackItem';
import { savePosition } from '../playback/savePosition';
import {
  selectCastSession,
  sessionEnded,
  sessionStarted,
  sessionUpdated,
} from '../playback/slice';
import { runCancellable } from '../runCancellable';
import type { AsyncAppThunk } from '../types';
import { castSaved, selectSavedCast } from './savedCastSlice';

/** Restores the remote if the last receiver still plays its film. It never reloads the film. */
export function rejoinCast(): AsyncAppThunk {
  return async (dispatch, getState, { castService }) => {
    const savedCast = selectSavedCast(getState());
    const session = selectCastSession(getState());
    if (!savedCast || session?.state === 'connecting') return;
    if (session?.failure && session.failure.kind !== 'connectionLost') return;

    const { device, filmId, streamUrl } = savedCast;
    const item = session?.item ?? createFilmItem(getState(), filmId);
    if (!item) return;

    try {
      const status = await dispatch(
        runCancellable(isAnyOf(sessionStarted, sessionEnded), () =>
          castService.rejoinSession(device, streamUrl),
        ),
      );
      if (!status) {
        dispatch(sessionEnded());
        return;
      }
      dispatch(
        sessionStarted({
          ...status,
          item,
          device,
          volume: status.volume ?? 1,
          isLoadRequested: true,
          hasStarted: status.positionSec > 0,
        }),
      );
      dispatch(castSaved(savedCast));
      dispatch(savePosition());
    } catch (error) {
      if (getFailure(error).kind === 'cancelled') return;
      // After a relaunch there is no session, so the viewer sees nothing.
      dispatch(
        sessionUpdated({ state: 'error', failure: { kind: 'connectionLost' } }),
      );
    }
  };
}
