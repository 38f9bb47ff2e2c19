import { findEntriesToEvict } from '@/domain/imageCache';
import { downloadImage } from '@/services/files/downloadImage';
import { catalogChanged } from '../catalog/slice';
import { createDeletions, listKeys, listRows } from '../catalog/table';
import { runCancellable } from '../runCancellable';
import { authorizeUrl } from '../sources/credentials';
import type { AppThunk, AsyncAppThunk } from '../types';
import { imageCacheCleared } from './actions';
import {
  selectCachedImage,
  selectCacheLimitBytes,
  selectFreeCacheBytes,
} from './selectors';

/** Finer than this, scrolling would rewrite the catalog without changing what is evicted. */
const LAST_USED_RESOLUTION_MS = 60_000;

/** Records a use of the image. Returns false if it is not cached or the system has purged its file. */
export function touchCachedImage(url: string): AppThunk<boolean> {
  return (dispatch, getState, { imageFiles }) => {
    const entry = selectCachedImage(getState(), url);
    if (!entry) return false;

    if (imageFiles.getFileSize(entry.localPath) === undefined) {
      dispatch(catalogChanged({ images: createDeletions([url]) }));
      return false;
    }
    const lastUsedAt = Date.now();
    if (lastUsedAt - entry.lastUsedAt >= LAST_USED_RESOLUTION_MS) {
      dispatch(catalogChanged({ images: [[url, { ...entry, lastUsedAt }]] }));
    }
    return true;
  };
}

/** Downloads the image. A prefetched image that does not fit is discarded, since prefetching never evicts. */
export function cacheImage(
  url: string,
  { isPrefetch }: { isPrefetch: boolean },
): AsyncAppThunk {
  return async (dispatch, getState, { imageFiles, createId }) => {
    const localPath = `${Date.now()}-${createId()}`;
    const bytes = await dispatch(
      runCancellable(imageCacheCleared.match, async signal => {
        const image = await dispatch(authorizeUrl(url));
        return downloadImage(imageFiles, image, localPath, signal);
      }),
    );
    if (isPrefetch && bytes > selectFreeCacheBytes(getState())) {
      imageFiles.deleteFile(localPath);
      return;
    }
    const entry = { url, localPath, bytes, lastUsedAt: Date.now() };
    dispatch(catalogChanged({ images: [[url, entry]] }));
  };
}

export function evictImages(): AppThunk {
  return (dispatch, getState, { imageFiles }) => {
    const entries = findEntriesToEvict(
      listRows(getState().catalog.images),
      selectCacheLimitBytes(getState()),
    );
    const urls = entries.map(entry => entry.url);
    dispatch(catalogChanged({ images: createDeletions(urls) }));
    for (const { localPath } of entries) imageFiles.deleteFile(localPath);
  };
}

/**
 * Drops the entries whose file the system purged, and the files from before
 * `launchedAt` whose entry was never stored. A file's name starts with its time.
 */
export function reconcileImageFiles(launchedAt: number): AppThunk {
  return (dispatch, getState, { imageFiles }) => {
    const unlistedPaths = new Set(imageFiles.listFileNames());
    const purgedUrls: string[] = [];
    for (const { url, localPath } of listRows(getState().catalog.images)) {
      if (!unlistedPaths.has(localPath)) purgedUrls.push(url);
      unlistedPaths.delete(localPath);
    }
    dispatch(catalogChanged({ images: createDeletions(purgedUrls) }));
    for (const localPath of unlistedPaths) {
      if (parseInt(localPath, 10) < launchedAt)
        imageFiles.deleteFile(localPath);
    }
  };
}

export function clearImageCache(): AppThunk {
  return (dispatch, getState, { imageFiles }) => {
    dispatch(imageCacheCleared());
    imageFiles.deleteAllFiles();
    const urls = listKeys(getState().catalog.images);
    dispatch(catalogChanged({ images: createDeletions(urls) }));
  };
}
