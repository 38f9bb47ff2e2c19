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
    effect: (_, { dispatch }) => dispatch(savePosition()),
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
