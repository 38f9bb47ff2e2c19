// The Library's list is computed in stages, each cached on its own inputs:
// join, sort, filter by metadata, search, filter by user data. A keystroke or a
// highlight therefore repeats only the last stages.
import { shallowEqual } from 'react-redux';
import { type FilmListName, getSourceId } from '@/domain/film';
import { applySortOrder } from '@/domain/sortEntries';
import {
  filterByMetadata,
  listDecades,
  listGenres,
} from '@/domain/libraryFilters';
import { createEntrySearch, isHighlightKeyword } from '@/domain/entrySearch';
import { selectBrowsedFilmIds } from '../browse/slice';
import { getRow } from '../catalog/table';
import { createAppSelector } from '../createAppSelector';
import { selectDownloadedFilmIds } from '../downloads/selectors';
import { selectManualMatchIds } from '../filmUserData/selectors';
import { selectUserDataByFilmId } from '../filmUserData/slice';
import { selectCastItem } from '../playback/slice';
import { selectSortOrder } from '../settings/slice';
import { selectActiveSourceId } from '../sources/slice';
import type { RootState } from '../types';
import { createEntryLister } from './createEntryLister';
import { selectFilters, selectHasFilters, selectQuery } from './slice';

const listEntries = createEntryLister();

export const selectEntriesByTitle = createAppSelector(
  [
    state => state.catalog.films,
    state => state.catalog.movies,
    selectManualMatchIds,
    selectActiveSourceId,
  ],
  (films, movies, manualMatchIds, sourceId) =>
    listEntries({ films, movies, manualMatchIds, sourceId }),
);

export const selectSortedEntries = createAppSelector(
  [selectEntriesByTitle, selectSortOrder],
  applySortOrder,
);

const selectFilteredEntries = createAppSelector(
  [selectSortedEntries, selectFilters],
  filterByMetadata,
);

const selectEntrySearch = createAppSelector(
  [selectFilteredEntries],
  createEntrySearch,
);

const selectMatchingEntries = createAppSelector(
  [selectEntrySearch, selectQuery],
  (searchEntries, query) =>
    searchEntries(isHighlightKeyword(query) ? '' : query),
);

export const selectVisibleEntries = createAppSelector(
  [
    selectMatchingEntries,
    selectFilters,
    state => isHighlightKeyword(selectQuery(state)),
    selectUserDataByFilmId,
    selectDownloadedFilmIds,
  ],
  (entries, filters, hasKeyword, userDataByFilmId, downloadedFilmIds) => {
    const { unwatched, downloaded } = filters;
    const highlighted = filters.highlighted || hasKeyword;
    if (!highlighted && !unwatched && !downloaded) return entries;
    return entries.filter(
      ({ filmId }) =>
        (!highlighted || userDataByFilmId[filmId]?.highlighted) &&
        (!unwatched || !userDataByFilmId[filmId]?.watched) &&
        (!downloaded || downloadedFilmIds.has(filmId)),
    );
  },
);

export const selectVisibleFilmIds = createAppSelector(
  [selectVisibleEntries],
  entries => entries.map(entry => entry.filmId),
);

/** The active source's films that have a resume position and are not being cast, most recently played first. */
export const selectContinueWatchingIds = createAppSelector(
  [
    selectUserDataByFilmId,
    state => state.catalog.films,
    selectActiveSourceId,
    state => selectCastItem(state)?.filmId,
  ],
  (userDataByFilmId, films, sourceId, castFilmId) => {
    const getPlayedAt = (filmId: string): number =>
      userDataByFilmId[filmId]?.playedAt ?? 0;
    return Object.keys(userDataByFilmId)
      .filter(filmId => userDataByFilmId[filmId]?.positionSec)
      .filter(filmId => getSourceId(filmId) === sourceId)
      .filter(filmId => filmId !== castFilmId && getRow(films, filmId))
      .sort((a, b) => getPlayedAt(b) - getPlayedAt(a));
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectGenres = createAppSelector(
  [selectEntriesByTitle],
  listGenres,
);

export const selectDecades = createAppSelector(
  [selectEntriesByTitle],
  listDecades,
);

/** Whether most films have no cover. A library with its own artwork needs no movie database key. */
export const selectLacksCovers = createAppSelector(
  [selectEntriesByTitle],
  entries =>
    entries.filter(entry => entry.metadata.posterUri).length <
    entries.length / 2,
);

export function selectFilmCount(state: RootState): number {
  return selectEntriesByTitle(state).length;
}

export function selectIsSearchActive(state: RootState): boolean {
  return selectQuery(state).trim() !== '' || selectHasFilters(state);
}

export function selectListFilmIds(
  state: RootState,
  listName: FilmListName,
): string[] {
  switch (listName) {
    case 'library':
      return selectVisibleFilmIds(state);
    case 'continueWatching':
      return selectContinueWatchingIds(state);
    case 'browse':
      return selectBrowsedFilmIds(state);
  }
}
