import type { FilmRecord } from './film';
import type { FilmMove } from './filmUserData';
import { groupItems } from './groupItems';
import { parseFilmPath } from './parseFilmPath';

type MissingFilm = Pick<
  FilmRecord,
  'id' | 'fileName' | 'parsedTitle' | 'parsedYear' | 'sizeBytes'
>;

/** Describes a film whose record an earlier scan has already removed. */
export function parseFilmId(filmId: string): MissingFilm {
  return {
    id: filmId,
    fileName: filmId.slice(filmId.lastIndexOf('/') + 1),
    ...parseFilmPath(filmId.slice(filmId.indexOf('/') + 1)),
  };
}

/** Pairs each of `missingFilms` with the one of `addedFilms` that is the same file, if exactly one is. */
export function findFilmMoves(
  missingFilms: MissingFilm[],
  addedFilms: FilmRecord[],
): FilmMove[] {
  const addedByFileName = groupItems(addedFilms, film => film.fileName);

  return missingFilms.flatMap(missingFilm => {
    const [match, otherMatch] = (
      addedByFileName.get(missingFilm.fileName) ?? []
    ).filter(addedFilm => isSameFilm(missingFilm, addedFilm));
    return match && !otherMatch
      ? [{ oldFilmId: missingFilm.id, newFilmId: match.id }]
      : [];
  });
}

/** Distinguishes "Heat (1995)/movie.mkv" from "Jaws (1975)/movie.mkv". */
function isSameFilm(missingFilm: MissingFilm, addedFilm: FilmRecord): boolean {
  return (
    missingFilm.parsedTitle === addedFilm.parsedTitle &&
    isEqualIfKnown(missingFilm.parsedYear, addedFilm.parsedYear) &&
    isEqualIfKnown(missingFilm.sizeBytes, addedFilm.sizeBytes)
  );
}

function isEqualIfKnown(a: number | undefined, b: number | undefined): boolean {
  return a === undefined || b === undefined || a === b;
}
