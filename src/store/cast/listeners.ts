import { appForegrounded, connectionChanged } from '../app/slice';
import type { StartListening } from '../types';
import { rejoinCast } from './rejoinCast';

export function addCastListeners(startListening: StartListening): void {
  startListening({
    // A launch reports its connection too, and Wi-Fi can return just after an unlock.
    predicate: action =>
      appForegrounded.match(action) ||
      (connectionChanged.match(action) && action.payload !== 'none'),
    effect: (_, { dispatch }) => dispatch(rejoinCast()),
  });
}
