import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { type FilmRecord, getSourceId } from '@/domain/film';
import type { ImageCacheEntry } from '@/domain/imageCache';
import type { MediaFormat } from '@/domain/mediaFormat';
import type { MovieRecord } from '@/domain/metadata';
import { sourceRemoved } from '../sources/slice';
import {
  applyChanges,
  createDeletions,
  EMPTY_TABLE,
  listKeys,
  type RowChange,
  type Table,
} from './table';

/** The row type of each table. Everything here can be fetched again. */
interface CatalogRows {
  /** By film id. */
  films: FilmRecord;
  /** By film id: films opened from Browse that are not in `films`. Never stored. */
  browsedFilms: FilmRecord;
  /** By the movie database's id. */
  movies: MovieRecord;
  /** By URL. */
  images: ImageCacheEntry;
  /** By film id. */
  formats: MediaFormat;
  /** By source id: the time of the last successful scan, which saw all of its films. */
  lastSeenAt: number;
}

export type CatalogState = {
  [Name in keyof CatalogRows]: Table<CatalogRows[Name]>;
};

export type CatalogChanges = {
  [Name in keyof CatalogRows]?: RowChange<CatalogRows[Name]>[];
};

export const EMPTY_CATALOG: CatalogState = {
  films: EMPTY_TABLE,
  browsedFilms: EMPTY_TABLE,
  movies: EMPTY_TABLE,
  images: EMPTY_TABLE,
  formats: EMPTY_TABLE,
  lastSeenAt: EMPTY_TABLE,
};

export const catalogChanged = createAction<CatalogChanges>('catalog/changed');
export const sourceFilmsCleared = createAction<string>(
  'catalog/sourceFilmsCleared',
);

// This is a plain reducer because Immer would visit and freeze every row.
export function catalogReducer(
  state: CatalogState = EMPTY_CATALOG,
  action: UnknownAction,
): CatalogState {
  if (catalogChanged.match(action)) {
    return applyCatalogChanges(state, action.payload);
  }
  if (sourceRemoved.match(action) || sourceFilmsCleared.match(action)) {
    const sourceId = action.payload;
    return applyCatalogChanges(state, {
      films: createSourceDeletions(state.films, sourceId),
      browsedFilms: createSourceDeletions(state.browsedFilms, sourceId),
      formats: createSourceDeletions(state.formats, sourceId),
      lastSeenAt: createDeletions([sourceId]),
    });
  }
  return state;
}

function applyCatalogChanges(
  state: CatalogState,
  changes: CatalogChanges,
): CatalogState {
  return {
    films: applyChanges(state.films, changes.films),
    browsedFilms: applyChanges(state.browsedFilms, changes.browsedFilms),
    movies: applyChanges(state.movies, changes.movies),
    images: applyChanges(state.images, changes.images),
    formats: applyChanges(state.formats, changes.formats),
    lastSeenAt: applyChanges(state.lastSeenAt, changes.lastSeenAt),
  };
}

function createSourceDeletions(
  tableByFilmId: Table<unknown>,
  sourceId: string,
): RowChange<never>[] {
  return createDeletions(
    listKeys(tableByFilmId).filter(filmId => getSourceId(filmId) === sourceId),
  );
}
