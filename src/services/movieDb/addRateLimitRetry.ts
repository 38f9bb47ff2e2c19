import { getFailure } from '@/domain/failure';
import { waitForDelay } from '../cancellation';
import type { MovieDb } from './types';

const DEFAULT_RETRY_AFTER_MS = 2000;
const MAX_RETRY_AFTER_MS = 120_000;
const MAX_ATTEMPT_COUNT = 5;

/** After a 429 response, every call to the returned `MovieDb` waits for Retry-After, and the refused call is repeated. */
export function addRateLimitRetry(movieDb: MovieDb): MovieDb {
  let pausedUntil = 0;

  async function callWithRetry<Result>(
    call: () => Promise<Result>,
    signal: AbortSignal | undefined,
  ): Promise<Result> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      while (Date.now() < pausedUntil) {
        await waitForDelay(pausedUntil - Date.now(), signal);
      }
      try {
        return await call();
      } catch (error) {
        const failure = getFailure(error);
        if (failure.kind !== 'rateLimited') throw error;
        const { retryAfterMs = DEFAULT_RETRY_AFTER_MS } = failure;
        const delayMs = Math.min(retryAfterMs, MAX_RETRY_AFTER_MS);
        pausedUntil = Math.max(pausedUntil, Date.now() + delayMs);
        if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  }

  return {
    searchMovies: (query, options) =>
      callWithRetry(() => movieDb.searchMovies(query, options), options.signal),
    fetchMovie: (id, options) =>
      callWithRetry(() => movieDb.fetchMovie(id, options), options.signal),
    findExternalId: (id, options) =>
      callWithRetry(() => movieDb.findExternalId(id, options), options.signal),
    validateApiKey: (apiKey, signal) =>
      callWithRetry(() => movieDb.validateApiKey(apiKey, signal), signal),
  };
}
