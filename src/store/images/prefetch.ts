import { isAnyOf } from '@reduxjs/toolkit';
import { type Failure, isConnectionFailure } from '@/domain/failure';
import { selectConnectionType } from '../app/slice';
import { listKeys } from '../catalog/table';
import { selectSortedEntries } from '../library/selectors';
import { lookupsFinished } from '../lookup/slice';
import { cacheLimitChanged } from '../settings/slice';
import { sourceRemoved } from '../sources/slice';
import type { RootState, StartListening } from '../types';
import { imageCacheCleared } from './actions';
import type { EnqueueImage } from './imageQueue';
import { selectCachedImage, selectFreeCacheBytes } from './selectors';
import { reconcileImageFiles } from './thunks';

/** Lets the covers on screen load first. */
const PREFETCH_DELAY_MS = 1000;
/** Prefetching stops when less than a large cover fits, instead of fetching one to discard it. */
const MIN_FREE_CACHE_BYTES = 200_000;

/** Fetches the Library's covers ahead, so that they are there offline. It uses no mobile data. */
export function addPrefetchListeners(
  startListening: StartListening,
  enqueueImage: EnqueueImage,
): void {
  const launchedAt = Date.now();
  let isReconciled = false;
  // Covers that were refused or did not fit. A rescan does not request them again.
  const skippedUrls = new Set<string>();

  startListening({
    matcher: isAnyOf(cacheLimitChanged, imageCacheCleared),
    effect: () => skippedUrls.clear(),
  });

  startListening({
    matcher: isAnyOf(lookupsFinished, cacheLimitChanged, sourceRemoved),
    effect: async (_, api) => {
      const { dispatch, getState } = api;
      api.cancelActiveListeners();
      await api.delay(PREFETCH_DELAY_MS);
      if (!isReconciled) dispatch(reconcileImageFiles(launchedAt));
      isReconciled = true;

      const unreachableOrigins = new Set<string>();
      for (const url of selectUncachedCoverUrls(getState())) {
        if (!selectCanPrefetch(getState())) return;
        const origin = url.split('/', 3).join('/');
        if (skippedUrls.has(url) || unreachableOrigins.has(origin)) continue;
        if (selectCachedImage(getState(), url)) continue;

        const failure = await api.pause(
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

function selectUncachedCoverUrls(state: RootState): string[] {
  const cachedUrls = new Set(listKeys(state.catalog.images));
  return selectSortedEntries(state)
    .flatMap(entry => entry.metadata.posterUri ?? [])
    .filter(url => !cachedUrls.has(url));
}

function selectCanPrefetch(state: RootState): boolean {
  return (
    selectConnectionType(state) === 'lan' &&
    selectFreeCacheBytes(state) >= MIN_FREE_CACHE_BYTES
  );
}

function isTransient(failure: Failure): boolean {
  return (
    isConnectionFailure(failure) ||
    ['cancelled', 'transferStalled', 'diskFull'].includes(failure.kind)
  );
}
