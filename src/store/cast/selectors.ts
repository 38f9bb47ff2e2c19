import type { CastDevice } from '@/domain/cast';
import { selectIsOffline } from '../app/slice';
import { selectCastSession } from '../playback/slice';
import type { RootState } from '../types';
import { selectPreselectedDevice } from './slice';

/** The TV that a Cast button uses without asking. */
export function selectCurrentDevice(state: RootState): CastDevice | undefined {
  if (selectIsOffline(state)) return undefined;
  const session = selectCastSession(state);
  return session && session.state !== 'error'
    ? session.device
    : selectPreselectedDevice(state);
}
