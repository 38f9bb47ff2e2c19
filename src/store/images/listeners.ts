import { isAnyOf } from '@reduxjs/toolkit';
import { type Failure, isConnectionFailure } from '@/domain/failure';
import { selectConnectionType, storeOpened } from '../app/slice';
import { selectSortedEntries } from '../library/selectors';
import { lookupsFinished } from '../lookup/slice';
import { cacheLimitChanged } from '../settings/slice';
import { sourceRemoved } from '../sources/slice';
import type { StartListening } from '../types';
import { imageCacheCleared, imageRequested } from './actions';
import { createImageQueue, type EnqueueImage } from './imageQueue';
import { selectCachedImage, selectFreeCacheBytes } from './selectors';
import { evictImages, reconcileImageFiles, touchCachedImage } from './thunks';

const EVICTION_DELAY_MS = 1000;
/** Prefetching stops when less than a large cover fits, instead of fetching one to discard it. */
const MIN_PREFETCH_SPACE_BYTES = 200_000;

export function addImageListeners(startListening: StartListening): void {
  const enqueueImage = createImageQueue();

  startListening({
    actionCreator: storeOpened,
    effect: (_, { dispatch }) => dispatch(reconcileImageFiles()),
  });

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

/** Fetches the Library's covers ahead, so that they are there offline. */
function addPrefetchListeners(
  startListening: StartListening,
  enqueueImage: EnqueueImage,
): void {
  // Covers that were refused or did not fit. A rescan does not request them again.
  const skippedUrls = new Set<string>();

  startListening({
    matcher: isAnyOf(cacheLimitChanged, imageCacheCleared),
    effect: () => skippedUrls.clear(),
  });

  startListening({
    matcher: isAnyOf(lookupsFinished, cacheLimitChanged, sourceRemoved),
    effect: async (_, { cancelActiveListeners, dispatch, getState, pause }) => {
      cancelActiveListeners();
      const unreachableOrigins = new Set<string>();

      for (const { metadata } of selectSortedEntries(getState())) {
        const url = metadata.posterUri;
        if (!url || selectCachedImage(getState(), url)) continue;
        if (selectConnectionType(getState()) !== 'lan') return;
        if (selectFreeCacheBytes(getState()) < MIN_PREFETCH_SPACE_BYTES) return;
        const origin = url.split('/', 3).join('/');
        if (skippedUrls.has(url) || unreachableOrigins.has(origin)) continue;

        const failure = await pause(
          enqueueImage(dispatch, url, { isPrefetch: true }),
        );
        if (failure && isTransient(failure)) {
          unreachableOrigins.add(origin);
        } else if (!selectCachedImage(getState(), url)) {
          skippedUrls.add(url);
        }
      }
    },
  });
}

function isTransient(failure: Failure): boolean {
  return (
    isConnectionFailure(failure) ||
    ['cancelled', 'transferStalled', 'diskFull'].includes(failure.kind)
  );
}
