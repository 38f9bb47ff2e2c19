import { getSourceId } from '@/domain/film';
import {
  createResumePosition,
  isWatchedPosition,
} from '@/domain/watchProgress';
import { filmUserDataChanged } from '../filmUserData/slice';
import { setWatched } from '../filmUserData/thunks';
import { selectSource } from '../sources/slice';
import type { AppThunk } from '../types';
import { selectSession } from './slice';

/** Stores the session's position as the film's one resume position, or marks the film watched. */
export function savePosition(): AppThunk {
  return (dispatch, getState) => {
    const session = selectSession(getState());
    const filmId = session?.item.filmId;
    if (!filmId || !session.savesPosition) return;
    if (!selectSource(getState(), getSourceId(filmId))) return;

    const { positionSec, durationSec, seekRequestedAt } = session;
    if (positionSec < (session.minSavedPositionSec ?? 0)) return;
    if (!isWatchedPosition(positionSec, durationSec)) {
      const changes = createResumePosition(
        positionSec,
        durationSec,
        Date.now(),
      );
      dispatch(filmUserDataChanged({ filmId, changes }));
    } else if (seekRequestedAt === undefined || session.state === 'ended') {
      // A seek that the player never confirmed does not count as watching.
      dispatch(setWatched(filmId, true));
    }
  };
}
