import { getSourceId } from '@/domain/film';
import { appBackgrounded } from '../app/slice';
import { sourceRemoved } from '../sources/slice';
import type { StartListening } from '../types';
import { savePosition } from './savePosition';
import { stopPlayback } from './session';
import { type PlaybackSession, selectSession, sessionUpdated } from './slice';

const SAVE_INTERVAL_SEC = 10;

export function addPlaybackListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appBackgrounded.match(action) ||
      (sessionUpdated.match(action) &&
        isSaveDue(selectSession(previousState), selectSession(state))),
    effect: (_, { dispatch, getState }) => {
      dispatch(savePosition());
      // The session can stay open, but must not overwrite the viewer's later edits.
      const state = selectSession(getState())?.state;
      if (state === 'ended' || state === 'error')
        dispatch(sessionUpdated({ savesPosition: false }));
    },
  });

  startListening({
    actionCreator: sourceRemoved,
    effect: ({ payload: sourceId }, { dispatch, getState }) => {
      const filmId = selectSession(getState())?.item.filmId;
      if (filmId && getSourceId(filmId) === sourceId) dispatch(stopPlayback());
    },
  });
}

function isSaveDue(
  previous: PlaybackSession | undefined,
  current: PlaybackSession | undefined,
): boolean {
  if (!previous || !current) return false;
  return (
    previous.state !== current.state ||
    Math.floor(previous.positionSec / SAVE_INTERVAL_SEC) !==
      Math.floor(current.positionSec / SAVE_INTERVAL_SEC)
  );
}
