import { getFailure } from '@/domain/failure';
import { type FilmRecord, getMatchedMovieId } from '@/domain/film';
import { isMovieCurrent, isSearchDue } from '@/domain/lookupRules';
import { selectBrowsedFilmIds } from '../browse/slice';
import { selectFilmRecord, selectMovie } from '../catalog/selectors';
import { createBatcher } from '../createBatcher';
import { selectManualMatchIds } from '../filmUserData/selectors';
import { selectSortedEntries } from '../library/selectors';
import { snackbarShown } from '../snackbar/slice';
import type { AsyncAppThunk, RootState } from '../types';
import { readMovieDbOptions } from './apiKey';
import { storeLookupResults } from './cache';
import { lookUpFilm, type LookupResult } from './lookUpFilm';
import {
  apiKeyRejected,
  lookupsAdvanced,
  lookupsStarted,
  selectPriorityFilmIds,
} from './slice';

const WORKER_COUNT = 4;
/** After this many, the database counts as down, and the other films wait for the next refresh. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 8;

/** Looks up every film whose details are missing or outdated. A failed lookup leaves its film unchanged. */
export function runLookups(signal: AbortSignal): AsyncAppThunk {
  return async (dispatch, getState) => {
    const options = await dispatch(readMovieDbOptions(signal));
    const dueFilms = findDueFilms(getState(), options.language);
    if (dueFilms.size === 0 || signal.aborted) return;

    dispatch(lookupsStarted(dueFilms.size));
    const batcher = createBatcher<LookupResult>(results => {
      dispatch(storeLookupResults(results));
      dispatch(lookupsAdvanced(results.length));
    });
    // The run that replaces this one must see these results, or it would repeat their requests.
    signal.addEventListener('abort', batcher.flushItems);
    let failureCount = 0;

    async function runWorker(): Promise<void> {
      while (!signal.aborted && failureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
        const film = takeNextFilm(dueFilms, selectPriorityFilmIds(getState()));
        if (!film) return;
        try {
          batcher.addItem(await dispatch(lookUpFilm(film, options)));
          failureCount = 0;
        } catch (error) {
          failureCount += 1;
          if (getFailure(error).kind === 'unauthorized' && !signal.aborted) {
            // This action aborts `signal`, so the other workers report nothing.
            dispatch(apiKeyRejected());
            dispatch(snackbarShown('TMDB rejected your movie database key.'));
          }
        }
      }
    }

    await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
    batcher.flushItems();
  };
}

/** Returns the films by id, in the order in which they are listed. */
function findDueFilms(
  state: RootState,
  language: string,
): Map<string, FilmRecord> {
  const now = Date.now();
  const manualMatchIds = selectManualMatchIds(state);
  const libraryFilmIds = selectSortedEntries(state).map(entry => entry.filmId);
  const dueFilms = new Map<string, FilmRecord>();

  for (const filmId of [...selectBrowsedFilmIds(state), ...libraryFilmIds]) {
    const film = selectFilmRecord(state, filmId);
    if (!film) continue;
    const externalId = getMatchedMovieId(film, manualMatchIds[filmId]);
    const isDue = externalId
      ? !isMovieCurrent(selectMovie(state, externalId), language, now)
      : isSearchDue(film, now);
    if (isDue) dueFilms.set(filmId, film);
  }
  return dueFilms;
}

function takeNextFilm(
  dueFilms: Map<string, FilmRecord>,
  priorityFilmIds: string[],
): FilmRecord | undefined {
  const priorityFilmId = priorityFilmIds.find(filmId => dueFilms.has(filmId));
  const film = priorityFilmId
    ? dueFilms.get(priorityFilmId)
    : dueFilms.values().next().value;
  if (film) dueFilms.delete(film.id);
  return film;
}
