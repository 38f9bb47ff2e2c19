import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';
import type { Unsubscribe } from '@/services/emitter';
import { addRateLimitRetry } from '@/services/movieDb/addRateLimitRetry';
import { createChunkedStorage } from '@/services/storage/chunkedStorage';
import { createRetryingStorage } from '@/services/storage/retryingStorage';
import type { StoreServices } from '@/services/types';
import {
  appBackgrounded,
  appForegrounded,
  connectionChanged,
  storeClosed,
  storeOpened,
} from './app/slice';
import { addCastListeners } from './cast/listeners';
import { addDownloadListeners } from './downloads/listeners';
import { addImageListeners } from './images/listeners';
import { addLibraryListeners } from './library/listeners';
import { addLookupListeners } from './lookup/listeners';
import { readCatalog } from './persistence/catalogStorage';
import {
  addPersistenceListeners,
  storageWriteFailed,
} from './persistence/listeners';
import { persistUserData, readUserData } from './persistence/userData';
import { handlePlaybackEvent } from './playback/handlePlaybackEvent';
import { addPlaybackListeners } from './playback/listeners';
import { rootReducer } from './rootReducer';
import { addScanListeners } from './scan/listeners';
import type { AppDispatch, AppStore, RootState } from './types';

/** Reads the stored data, then creates the store. If the read rejects, nothing exists that could write. */
export async function openStore(services: StoreServices): Promise<AppStore> {
  const storage = createRetryingStorage(
    createChunkedStorage(services.keyValueStorage),
    () => dispatch(storageWriteFailed()),
  );
  const [userData, catalog] = await Promise.all([
    readUserData(storage),
    readCatalog(storage),
  ]);

  const extra = { ...services, movieDb: addRateLimitRetry(services.movieDb) };
  const { middleware, startListening, clearListeners } =
    createListenerMiddleware<RootState, AppDispatch, StoreServices>({ extra });
  const store = configureStore({
    reducer: persistUserData(rootReducer, storage),
    preloadedState: { ...userData, catalog },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks would visit every film on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
  const dispatch: AppDispatch = store.dispatch;
  const persistor = await new Promise<Persistor>(resolve => {
    const created = persistStore(store, null, () => resolve(created));
  });

  addPersistenceListeners(startListening, storage, persistor);
  addScanListeners(startListening);
  addLookupListeners(startListening);
  addLibraryListeners(startListening);
  addImageListeners(startListening);
  addDownloadListeners(startListening);
  addPlaybackListeners(startListening);
  addCastListeners(startListening);

  dispatch(storeOpened());
  const subscriptions = subscribeToServices(services, dispatch);

  function closeStore(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
    persistor.pause();
    dispatch(storeClosed());
    clearListeners();
  }

  return { ...store, dispatch, close: closeStore };
}

function subscribeToServices(
  { networkMonitor, appLifecycle, videoPlayer, castService }: StoreServices,
  dispatch: AppDispatch,
): Unsubscribe[] {
  return [
    networkMonitor.subscribe(type => dispatch(connectionChanged(type))),
    appLifecycle.subscribe(isForeground =>
      dispatch(isForeground ? appForegrounded() : appBackgrounded()),
    ),
    ...[videoPlayer, castService].map(controller =>
      controller.subscribe(event =>
        dispatch(handlePlaybackEvent(controller, event)),
      ),
    ),
  ];
}
