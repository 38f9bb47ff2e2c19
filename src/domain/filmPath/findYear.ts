// The number is not the year in "BT 2020" (a colour space), "x264-1920" (a release
// group) and "Class of 1984". Russian names append "г" to a year.
const STANDALONE_YEAR =
  /[ ([{（,-](?:19|20)\d\d(?=$|[ ()[\]{}）,г-])(?<!(?:\bBT |26[45]-| of )\d{4})/g;
const BRACKETED_YEAR = /^[([（]\d{4}[)\]）]/;
const LEADING_YEAR = /^(?:[([](\d{4})[)\]][ -]*|(\d{4}) - )(?=[^ ([{-])/;

const MIN_YEAR = 1900;

export interface YearMatch {
  year: number;
  /** The index of the separator or bracket before the digits. */
  index: number;
}

/**
 * Finds a year that follows a title. A bracketed year is preferred, then the last
 * one before `tagIndex`, where the release tags begin, then the first among the tags.
 */
export function findYear(
  text: string,
  tagIndex: number,
): YearMatch | undefined {
  let bestMatch: YearMatch | undefined;
  for (const match of text.matchAll(STANDALONE_YEAR)) {
    const { index } = match;
    const year = Number(match[0].slice(1));
    if (index === 0 || !isFilmYear(year)) continue;
    if (BRACKETED_YEAR.test(text.slice(index))) return { year, index };
    if (index < tagIndex || !bestMatch) bestMatch = { year, index };
  }
  return bestMatch;
}

/** Reads "1994 - Title" and "(1994) Title". In "2001 A Space Odyssey" the number belongs to the title. */
export function splitLeadingYear(text: string): {
  title: string;
  year?: number;
} {
  const [prefix = '', bracketedYear, bareYear] = LEADING_YEAR.exec(text) ?? [];
  const year = Number(bracketedYear ?? bareYear);
  return isFilmYear(year)
    ? { title: text.slice(prefix.length), year }
    : { title: text };
}

export function isFilmYear(year: number): boolean {
  return year >= MIN_YEAR && year <= new Date().getFullYear() + 1;
}
