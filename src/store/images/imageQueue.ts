import PQueue from 'p-queue';
import { type Failure, getFailure } from '@/domain/failure';
import type { AppDispatch } from '../types';
import { cacheImage } from './thunks';

const CONCURRENCY = 4;

/** Resolves with the cause if the download fails. It never rejects. */
export type EnqueueImage = (
  dispatch: AppDispatch,
  url: string,
  options: { isPrefetch: boolean },
) => Promise<Failure | undefined>;

/** Makes one request per URL. The most recently shown image goes first, and prefetching last. */
export function createImageQueue(): EnqueueImage {
  const queue = new PQueue({ concurrency: CONCURRENCY });
  const requestsByUrl = new Map<string, Promise<Failure | undefined>>();

  return function enqueueImage(dispatch, url, { isPrefetch }) {
    let request = requestsByUrl.get(url);
    if (!request) {
      request = queue
        .add(() => dispatch(cacheImage(url, { isPrefetch })), {
          priority: isPrefetch ? 0 : Date.now(),
        })
        .then(() => undefined, getFailure)
        .finally(() => requestsByUrl.delete(url));
      requestsByUrl.set(url, request);
    }
    return request;
  };
}
