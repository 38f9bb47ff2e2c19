import { concatArrays } from './concatArrays';
import { groupItems } from './groupItems';
import type { LibraryEntry } from './libraryEntry';
import type { SortOrder } from './settings';

/** Returns `entriesByTitle` with `newEntries` added in order. */
export function insertEntries(
  entriesByTitle: LibraryEntry[],
  newEntries: LibraryEntry[],
): LibraryEntry[] {
  const merged: LibraryEntry[] = [];
  let startIndex = 0;
  for (const newEntry of [...newEntries].sort(compareEntries)) {
    const endIndex = findSortedIndex(entriesByTitle, newEntry);
    for (const entry of entriesByTitle.slice(startIndex, endIndex))
      merged.push(entry);
    merged.push(newEntry);
    startIndex = endIndex;
  }
  return merged.concat(entriesByTitle.slice(startIndex));
}

/** Returns `entriesByTitle` without the entries that equal `oldEntries`, all of which it must contain. */
export function removeEntries(
  entriesByTitle: LibraryEntry[],
  oldEntries: LibraryEntry[],
): LibraryEntry[] {
  const indexes = new Set(
    oldEntries.map(entry => findSortedIndex(entriesByTitle, entry)),
  );
  return entriesByTitle.filter((_, index) => !indexes.has(index));
}

/** A binary search for the first index whose entry does not precede `entry`. */
function findSortedIndex(
  entriesByTitle: LibraryEntry[],
  entry: LibraryEntry,
): number {
  let lowIndex = 0;
  let highIndex = entriesByTitle.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleEntry = entriesByTitle[middleIndex];
    if (middleEntry && compareEntries(middleEntry, entry) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

function compareEntries(a: LibraryEntry, b: LibraryEntry): number {
  if (a.sortTitle !== b.sortTitle) return a.sortTitle < b.sortTitle ? -1 : 1;
  return getYear(a) - getYear(b) || (a.filmId < b.filmId ? -1 : 1);
}

/** Reorders `entriesByTitle`, newest first. Equal values stay in title order. */
export function applySortOrder(
  entriesByTitle: LibraryEntry[],
  sortOrder: SortOrder,
): LibraryEntry[] {
  if (sortOrder === 'title') return entriesByTitle;

  // Films share few distinct years and scan times, so sorting groups is faster than sorting films.
  const groups = groupItems(
    entriesByTitle,
    sortOrder === 'year' ? getYear : entry => entry.addedAt,
  );
  const newestFirst = [...groups].sort(([a], [b]) => b - a);
  return concatArrays(newestFirst.map(([, group]) => group));
}

function getYear(entry: LibraryEntry): number {
  return entry.year ?? 0;
}
