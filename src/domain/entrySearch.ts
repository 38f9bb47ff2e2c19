import { getSearchText, type LibraryEntry } from './libraryEntry';
import { normalizeText } from './normalizeText';

export function isHighlightKeyword(query: string): boolean {
  return query.trim().toLowerCase() === 'highlight';
}

/**
 * Returns a function that finds the entries whose title, year, genres or plot
 * contain every term of a query. A longer query can only narrow the result, so
 * each keystroke starts from the matches of the text before it.
 */
export function createEntrySearch(
  entries: LibraryEntry[],
): (query: string) => LibraryEntry[] {
  let prefixResults: { text: string; matches: LibraryEntry[] }[] = [];

  return function searchEntries(query) {
    const text = normalizeText(query);
    prefixResults = prefixResults.filter(result =>
      text.startsWith(result.text),
    );
    const prefixResult = prefixResults.at(-1) ?? { text: '', matches: entries };

    const appliedTerms = splitTerms(prefixResult.text);
    let { matches } = prefixResult;
    for (const term of splitTerms(text)) {
      if (appliedTerms.includes(term)) continue;
      matches = matches.filter(entry => getSearchText(entry).includes(term));
    }
    if (text !== prefixResult.text) prefixResults.push({ text, matches });
    return matches;
  };
}

function splitTerms(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}
