import { type ImageCacheEntry, sumImageBytes } from '@/domain/imageCache';
import { BYTES_PER_MB } from '@/domain/limits';
import { getRow, listKeys, listRows } from '../catalog/table';
import { createAppSelector } from '../createAppSelector';
import { selectCacheLimitMb } from '../settings/slice';
import type { RootState } from '../types';

const TYPICAL_MOVIE_RECORD_BYTES = 600;

export function selectCachedImage(
  state: RootState,
  url: string,
): ImageCacheEntry | undefined {
  return getRow(state.catalog.images, url);
}

const selectImageBytes = createAppSelector(
  [state => state.catalog.images],
  images => sumImageBytes(listRows(images)),
);

const selectMovieCount = createAppSelector(
  [state => state.catalog.movies],
  movies => listKeys(movies).length,
);

/** The images' exact size plus an estimate for the metadata, which is about 1% of it. */
export function selectCacheBytes(state: RootState): number {
  return (
    selectImageBytes(state) +
    selectMovieCount(state) * TYPICAL_MOVIE_RECORD_BYTES
  );
}

export function selectCacheLimitBytes(state: RootState): number {
  return selectCacheLimitMb(state) * BYTES_PER_MB;
}

export function selectFreeCacheBytes(state: RootState): number {
  return selectCacheLimitBytes(state) - selectImageBytes(state);
}
