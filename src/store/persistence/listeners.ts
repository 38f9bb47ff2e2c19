import { createAction } from '@reduxjs/toolkit';
import { appBackgrounded, selectIsForeground } from '../app/slice';
import type { CatalogState } from '../catalog/slice';
import { snackbarShown } from '../snackbar/slice';
import type { StartListening } from '../types';
import { USER_DATA_SLICE_NAMES } from './userData';

const CATALOG_WRITE_DELAY_MS = 2000;
const WRITE_REPORT_INTERVAL_MS = 60_000;

export const storageWriteFailed = createAction('persistence/writeFailed');

interface Writers {
  flushUserData: () => Promise<void>;
  writeCatalog: (catalog: CatalogState) => Promise<void>;
}

export function addPersistenceListeners(
  startListening: StartListening,
  { flushUserData, writeCatalog }: Writers,
): void {
  startListening({
    predicate: (_, state, previousState) =>
      USER_DATA_SLICE_NAMES.some(name => state[name] !== previousState[name]),
    effect: flushUserData,
  });

  startListening({
    predicate: (_, state, previousState) =>
      state.catalog !== previousState.catalog,
    effect: async (_, api) => {
      // One instance runs at a time, and it repeats until the catalog stops changing.
      api.unsubscribe();
      let catalog: CatalogState | undefined;
      try {
        while (catalog !== api.getState().catalog) {
          if (selectIsForeground(api.getState())) {
            await api.condition(appBackgrounded.match, CATALOG_WRITE_DELAY_MS);
          }
          catalog = api.getState().catalog;
          await writeCatalog(catalog);
        }
      } catch {
        if (api.signal.aborted) return;
        api.dispatch(storageWriteFailed());
      }
      api.subscribe();
    },
  });

  let reportedAt = -Infinity;
  startListening({
    actionCreator: storageWriteFailed,
    effect: (_, { dispatch }) => {
      if (Date.now() - reportedAt < WRITE_REPORT_INTERVAL_MS) return;
      reportedAt = Date.now();
      dispatch(
        snackbarShown(
          'Your changes couldn’t be saved. Free up some space on this device.',
        ),
      );
    },
  });
}
