import type { Film, FilmRecord } from '@/domain/film';
import type { FilmUserData } from '@/domain/filmUserData';
import { createLibraryEntry, type LibraryEntry } from '@/domain/libraryEntry';
import type { MediaFormat } from '@/domain/mediaFormat';
import type { MovieRecord } from '@/domain/metadata';
import { resolveMetadata } from '@/domain/resolveMetadata';
import { selectFilmUserData } from '../filmUserData/slice';
import type { RootState } from '../types';
import { getRow, listRows, type Table } from './table';

// A joined value keeps its identity while its inputs do, so that a change to
// one film renders no other film.
const entryCache = new WeakMap<
  FilmRecord,
  { movie?: MovieRecord; manualMatchId?: string; entry: LibraryEntry }
>();
const filmCache = new WeakMap<
  LibraryEntry,
  { userData?: FilmUserData; film: Film }
>();

export function getLibraryEntry(
  record: FilmRecord,
  movies: Table<MovieRecord>,
  manualMatchId: string | undefined,
): LibraryEntry {
  const externalId = manualMatchId ?? record.metadataId;
  const movie = externalId ? getRow(movies, externalId) : undefined;
  const cached = entryCache.get(record);
  if (
    cached &&
    cached.movie === movie &&
    cached.manualMatchId === manualMatchId
  ) {
    return cached.entry;
  }

  const metadata = resolveMetadata(record, movie, manualMatchId !== undefined);
  const entry = createLibraryEntry(record, metadata);
  entryCache.set(record, { movie, manualMatchId, entry });
  return entry;
}

export function selectFilmRecord(
  { catalog }: RootState,
  filmId: string,
): FilmRecord | undefined {
  return getRow(catalog.films, filmId) ?? getRow(catalog.browsedFilms, filmId);
}

export function selectFilm(state: RootState, filmId: string): Film | undefined {
  const record = selectFilmRecord(state, filmId);
  if (!record) return undefined;

  const userData = selectFilmUserData(state, filmId);
  const { movies } = state.catalog;
  const entry = getLibraryEntry(record, movies, userData?.manualMatchId);
  const cached = filmCache.get(entry);
  if (cached && cached.userData === userData) return cached.film;

  const film: Film = {
    ...record,
    ...userData,
    metadata: entry.metadata,
    highlighted: userData?.highlighted ?? false,
    watched: userData?.watched ?? false,
  };
  filmCache.set(entry, { userData, film });
  return film;
}

export function listSourceFilms(
  films: Table<FilmRecord>,
  sourceId: string | undefined,
): FilmRecord[] {
  return listRows(films).filter(record => record.sourceId === sourceId);
}

export function selectLastSeenAt(
  state: RootState,
  sourceId: string,
): number | undefined {
  return getRow(state.catalog.lastSeenAt, sourceId);
}

export function selectMovie(
  state: RootState,
  externalId: string,
): MovieRecord | undefined {
  return getRow(state.catalog.movies, externalId);
}

export function selectMediaFormat(
  state: RootState,
  filmId: string,
): MediaFormat | undefined {
  return getRow(state.catalog.formats, filmId);
}
