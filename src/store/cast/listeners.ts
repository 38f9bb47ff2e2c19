import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, storeOpened } from '../app/slice';
import type { StartListening } from '../types';
import { rejoinCast } from './rejoinCast';

export function addCastListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(storeOpened, appForegrounded),
    effect: (_, { dispatch }) => dispatch(rejoinCast()),
  });
}
