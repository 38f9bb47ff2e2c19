import { NO_RESUME_POSITION } from '@/domain/watchProgress';
import type { AppThunk } from '../types';
import { filmUserDataChanged, selectFilmUserData } from './slice';

export function toggleHighlight(filmId: string): AppThunk {
  return (dispatch, getState) => {
    const highlighted = !selectFilmUserData(getState(), filmId)?.highlighted;
    dispatch(filmUserDataChanged({ filmId, changes: { highlighted } }));
  };
}

export function setWatched(filmId: string, watched: boolean): AppThunk {
  return dispatch => {
    const changes = watched ? { watched, ...NO_RESUME_POSITION } : { watched };
    dispatch(filmUserDataChanged({ filmId, changes }));
  };
}

export function clearResumePosition(filmId: string): AppThunk {
  return dispatch => {
    dispatch(filmUserDataChanged({ filmId, changes: NO_RESUME_POSITION }));
  };
}
