import { isAnyOf } from '@reduxjs/toolkit';
import { isConnectionFailure } from '@/domain/failure';
import type { Source } from '@/domain/source';
import {
  appForegrounded,
  connectionChanged,
  selectConnectionType,
  selectIsForeground,
  selectIsOffline,
} from '../app/slice';
import { selectLastSeenAt } from '../catalog/selectors';
import {
  selectActiveSource,
  selectActiveSourceId,
  sourceActivated,
  sourceRemoved,
} from '../sources/slice';
import type { AsyncAppThunk, StartListening } from '../types';
import { scanFailed, selectScanStatus } from './slice';
import { rescanSource } from './thunks';

const RETRY_DELAY_MS = 15_000;
/** A return to the app rescans only a list older than this, so that the NAS can sleep. */
const MAX_LIST_AGE_MS = 30 * 60_000;

export function addScanListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sourceActivated,
    effect: async ({ payload: sourceId }, { dispatch, getState }) => {
      if (!selectIsOffline(getState())) await dispatch(rescanSource(sourceId));
    },
  });

  // The first connectionChanged of a launch starts that launch's rescan.
  startListening({
    matcher: isAnyOf(connectionChanged, sourceRemoved),
    effect: (_, { dispatch }) => dispatch(refreshActiveSource()),
  });

  startListening({
    actionCreator: appForegrounded,
    effect: async (_, { dispatch, getState }) => {
      const sourceId = selectActiveSourceId(getState());
      if (!sourceId) return;
      const { isScanning, failure } = selectScanStatus(getState(), sourceId);
      const ageMs = Date.now() - (selectLastSeenAt(getState(), sourceId) ?? 0);
      if (!isScanning && (failure || ageMs > MAX_LIST_AGE_MS)) {
        await dispatch(refreshActiveSource());
      }
    },
  });

  startListening({
    actionCreator: scanFailed,
    effect: async (_, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      await delay(RETRY_DELAY_MS);
      const sourceId = selectActiveSourceId(getState());
      if (!sourceId || !selectIsForeground(getState())) return;
      if (selectConnectionType(getState()) !== 'lan') return;
      const { isScanning, failure } = selectScanStatus(getState(), sourceId);
      if (isScanning || !failure) return;
      if (isConnectionFailure(failure) || failure.kind === 'serverError') {
        await dispatch(refreshActiveSource());
      }
    },
  });
}

/** An automatic rescan. It does not repeat the toast of a failure that the banner already shows. */
function refreshActiveSource(): AsyncAppThunk {
  return async (dispatch, getState) => {
    const source = selectActiveSource(getState());
    if (!source || selectIsOffline(getState())) return;
    const isOnLan = selectConnectionType(getState()) === 'lan';
    if (!isOnLan && hasCleartextCredentials(source)) return;

    const { failure } = selectScanStatus(getState(), source.id);
    await dispatch(
      rescanSource(source.id, { isSilent: failure !== undefined }),
    );
  };
}

/** Such credentials cross a mobile network only at the viewer's request. */
function hasCleartextCredentials(source: Source): boolean {
  return (
    source.mode === 'http' &&
    source.hasCredentials &&
    source.baseUrl.startsWith('http:')
  );
}
