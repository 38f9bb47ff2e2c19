import type { CastDevice } from '@/domain/cast';
import { mayCastWithoutSound } from '@/domain/mediaFormat';
import { selectMediaFormat } from '../catalog/selectors';
import { playFilm, stopPlayback, transferPlayback } from '../playback/session';
import {
  isControllable,
  selectCastSession,
  selectSession,
} from '../playback/slice';
import { snackbarShown } from '../snackbar/slice';
import type { AppThunk, AsyncAppThunk } from '../types';
import {
  castPromptClosed,
  castPromptOpened,
  type CastRequest,
  devicePreselected,
} from './slice';

/** Acts on the viewer's choice of `device`. Returns true if the remote should open. */
export function chooseCastDevice(
  device: CastDevice,
  request: CastRequest,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const session = selectSession(getState());
    const playingFilmId =
      session?.state === 'ended' ? undefined : session?.item.filmId;
    const filmId = request.filmId ?? playingFilmId;
    if (!filmId) {
      dispatch(devicePreselected(device));
      dispatch(
        snackbarShown(`Open a film and tap Cast to use ${device.name}.`),
      );
      return false;
    }

    const isAlreadyCasting =
      session?.device?.id === device.id &&
      session.item.filmId === filmId &&
      isControllable(session);
    if (isAlreadyCasting && request.startPositionSec === undefined) {
      dispatch(castPromptClosed());
      return true;
    }

    // Only a format that is already known counts: the probe never delays a cast.
    const format = selectMediaFormat(getState(), filmId);
    if (format && mayCastWithoutSound(format)) {
      const { audioCodec } = format;
      dispatch(
        castPromptOpened({
          step: 'confirmFormat',
          request,
          device,
          audioCodec,
        }),
      );
      return false;
    }

    void dispatch(startCast(device, request));
    return true;
  };
}

export function startCast(
  device: CastDevice,
  { filmId, startPositionSec }: CastRequest,
): AsyncAppThunk {
  return filmId
    ? playFilm(filmId, { device, startPositionSec })
    : transferPlayback(device);
}

export function disconnectCast(): AppThunk {
  return (dispatch, getState) => {
    if (selectCastSession(getState())) dispatch(stopPlayback());
    dispatch(devicePreselected(undefined));
  };
}
