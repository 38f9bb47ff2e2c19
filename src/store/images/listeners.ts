import { cacheLimitChanged } from '../settings/slice';
import type { StartListening } from '../types';
import { imageRequested } from './actions';
import { createImageQueue } from './imageQueue';
import { addPrefetchListeners } from './prefetch';
import { evictImages, touchCachedImage } from './thunks';

const EVICTION_DELAY_MS = 1000;

export function addImageListeners(startListening: StartListening): void {
  const enqueueImage = createImageQueue();

  startListening({
    actionCreator: imageRequested,
    effect: async ({ payload: url }, { dispatch }) => {
      if (dispatch(touchCachedImage(url))) return;
      await enqueueImage(dispatch, url, { isPrefetch: false });
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      cacheLimitChanged.match(action) ||
      state.catalog.images !== previousState.catalog.images,
    effect: async (_, { delay, dispatch, subscribe, unsubscribe }) => {
      unsubscribe();
      await delay(EVICTION_DELAY_MS);
      subscribe();
      dispatch(evictImages());
    },
  });

  addPrefetchListeners(startListening, enqueueImage);
}
