import type { FilmRecord } from '@/domain/film';
import { createLibraryEntry, type LibraryEntry } from '@/domain/libraryEntry';
import type { MovieRecord } from '@/domain/metadata';
import { resolveMetadata } from '@/domain/resolveMetadata';
import { insertEntries, removeEntries } from '@/domain/sortEntries';
import { getMatchedMovie } from '../catalog/selectors';
import {
  getRow,
  listChangedRecordKeys,
  listChangedKeys,
  listRows,
  type Table,
} from '../catalog/table';

interface Inputs {
  films: Table<FilmRecord>;
  movies: Table<MovieRecord>;
  manualMatchIds: Record<string, string>;
  sourceId: string | undefined;
}

/**
 * Returns a function that lists a source's entries by title. It updates its
 * previous result, so that a few changed films do not cost a join and a sort of all.
 */
export function createEntryLister(): (inputs: Inputs) => LibraryEntry[] {
  let previousInputs: Inputs | undefined;
  let entries: LibraryEntry[] = [];

  return function listEntries(inputs) {
    entries =
      previousInputs && previousInputs.sourceId === inputs.sourceId
        ? updateEntries(entries, previousInputs, inputs)
        : insertEntries([], createEntries(listRows(inputs.films), inputs));
    previousInputs = inputs;
    return entries;
  };
}

function updateEntries(
  entries: LibraryEntry[],
  previous: Inputs,
  inputs: Inputs,
): LibraryEntry[] {
  const changedMovieIds = new Set(
    listChangedKeys(previous.movies, inputs.movies),
  );
  const changedFilmIds = new Set([
    ...listChangedKeys(previous.films, inputs.films),
    ...listChangedRecordKeys(previous.manualMatchIds, inputs.manualMatchIds),
  ]);

  if (changedMovieIds.size > 0) {
    for (const { filmId, externalId } of entries) {
      if (externalId && changedMovieIds.has(externalId))
        changedFilmIds.add(filmId);
    }
  }

  // The old entries are created again because their sort keys locate them by binary search.
  const createChangedEntries = (version: Inputs): LibraryEntry[] =>
    createEntries(
      [...changedFilmIds].flatMap(
        filmId => getRow(version.films, filmId) ?? [],
      ),
      version,
    );
  return insertEntries(
    removeEntries(entries, createChangedEntries(previous)),
    createChangedEntries(inputs),
  );
}

function createEntries(
  films: FilmRecord[],
  { movies, manualMatchIds, sourceId }: Inputs,
): LibraryEntry[] {
  return films
    .filter(film => film.sourceId === sourceId)
    .map(film => {
      const manualMatchId = manualMatchIds[film.id];
      const movie = getMatchedMovie(movies, film, manualMatchId);
      const metadata = resolveMetadata(
        film,
        movie,
        manualMatchId !== undefined,
      );
      return createLibraryEntry(film, metadata, manualMatchId);
    });
}
