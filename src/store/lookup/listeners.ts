import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, selectIsOffline, storeOpened } from '../app/slice';
import { browsedFilmsOpened } from '../browse/slice';
import { scanFailed, scanSucceeded } from '../scan/slice';
import { languageChanged } from '../settings/slice';
import { reportError } from '../snackbar/thunks';
import { sourceRemoved } from '../sources/slice';
import type { StartListening } from '../types';
import { loadApiKeyStatus } from './apiKey';
import { runLookups } from './runLookups';
import {
  apiKeyLoaded,
  apiKeyRejected,
  lookupsFinished,
  lookupsRequested,
  selectApiKeyStatus,
} from './slice';

export function addLookupListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(storeOpened, appForegrounded, scanSucceeded),
    effect: async (_, { dispatch, getState }) => {
      if (selectApiKeyStatus(getState()) !== 'unknown') return;
      await dispatch(loadApiKeyStatus()).catch(() => {
        // The secret store can be briefly unavailable. The next action tries again.
      });
    },
  });

  // Each of these changes which films are due or whether lookups can run, so it replaces the current run.
  startListening({
    matcher: isAnyOf(
      apiKeyLoaded,
      apiKeyRejected,
      browsedFilmsOpened,
      languageChanged,
      lookupsRequested,
      scanFailed,
      scanSucceeded,
      sourceRemoved,
    ),
    effect: async (
      _,
      { cancelActiveListeners, dispatch, getState, signal },
    ) => {
      cancelActiveListeners();
      const hasApiKey = selectApiKeyStatus(getState()) === 'present';
      if (hasApiKey && !selectIsOffline(getState())) {
        await dispatch(runLookups(signal)).catch(error =>
          dispatch(reportError(error)),
        );
      }
      if (!signal.aborted) dispatch(lookupsFinished());
    },
  });
}
