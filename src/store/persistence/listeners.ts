import { createAction } from '@reduxjs/toolkit';
import type { Persistor } from 'redux-persist';
import type { RetryingStorage } from '@/services/storage/retryingStorage';
import { appBackgrounded, selectIsForeground } from '../app/slice';
import { snackbarShown } from '../snackbar/slice';
import type { StartListening } from '../types';
import { writeCatalog } from './catalogStorage';
import { USER_DATA_SLICE_NAMES } from './userData';

const CATALOG_WRITE_DELAY_MS = 2000;
const RETRY_DELAY_MS = 30_000;

export const storageWriteFailed = createAction('persistence/writeFailed');

export function addPersistenceListeners(
  startListening: StartListening,
  storage: RetryingStorage,
  persistor: Persistor,
): void {
  startListening({
    predicate: (_, state, previousState) =>
      USER_DATA_SLICE_NAMES.some(name => state[name] !== previousState[name]),
    effect: () => persistor.flush(),
  });

  startListening({
    predicate: (_, state, previousState) =>
      state.catalog !== previousState.catalog,
    effect: async (_, api) => {
      // One instance runs at a time, and it repeats until the catalog stops changing.
      api.unsubscribe();
      let storedCatalog = api.getOriginalState().catalog;
      while (storedCatalog !== api.getState().catalog) {
        if (selectIsForeground(api.getState())) {
          await api.condition(appBackgrounded.match, CATALOG_WRITE_DELAY_MS);
        }
        const { catalog } = api.getState();
        await writeCatalog(storage, catalog, storedCatalog);
        storedCatalog = catalog;
      }
      api.subscribe();
    },
  });

  startListening({
    actionCreator: storageWriteFailed,
    effect: async (_, api) => {
      api.unsubscribe();
      api.dispatch(
        snackbarShown(
          'Your changes couldn’t be saved. Free up some space on this device.',
        ),
      );
      await api.condition(appBackgrounded.match, RETRY_DELAY_MS);
      api.subscribe();
      await storage.retryFailedWrites();
    },
  });
}
