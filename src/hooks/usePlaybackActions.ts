import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import type { CastDevice } from '@/domain/cast';
import { selectCurrentDevice } from '@/store/cast/selectors';
import { castPromptOpened, type CastRequest } from '@/store/cast/slice';
import { chooseCastDevice } from '@/store/cast/thunks';
import { playFilm } from '@/store/playback/session';
import type { RootState } from '@/store/types';
import { useAppDispatch } from './useAppStore';

interface PlaybackActions {
  playHere: (filmId: string, startPositionSec?: number) => void;
  /** Casts to the current TV, or opens the chooser if there is none. */
  requestCast: (request: CastRequest) => void;
  castToDevice: (device: CastDevice, request: CastRequest) => void;
}

/** Starts playback and opens the Player page. */
export function usePlaybackActions(): PlaybackActions {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function playHere(filmId: string, startPositionSec?: number): void {
    void dispatch(playFilm(filmId, { startPositionSec }));
    navigation.navigate('Player');
  }

  function castToDevice(device: CastDevice, request: CastRequest): void {
    const isCasting = dispatch(chooseCastDevice(device, request));
    if (isCasting) navigation.navigate('Player');
  }

  function requestCast(request: CastRequest): void {
    const device = selectCurrentDevice(store.getState());
    if (device) {
      castToDevice(device, request);
    } else {
      dispatch(castPromptOpened({ step: 'chooseDevice', request }));
    }
  }

  return { playHere, requestCast, castToDevice };
}
