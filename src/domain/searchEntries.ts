import { getSearchText, type LibraryEntry } from './libraryEntry';
import { normalizeText } from './normalizeText';

export function isHighlightKeyword(query: string): boolean {
  return query.trim().toLowerCase() === 'highlight';
}

/** Returns the entries whose title, year, genres or plot contain every term of `query`. */
export function searchEntries(
  entries: LibraryEntry[],
  query: string,
): LibraryEntry[] {
  const terms = normalizeText(query).split(/\s+/).filter(Boolean);
  // A long term usually excludes the most, which leaves less work for the others.
  terms.sort((a, b) => b.length - a.length);

  let matches = entries;
  for (const term of terms) {
    matches = matches.filter(entry => getSearchText(entry).includes(term));
  }
  return matches;
}
