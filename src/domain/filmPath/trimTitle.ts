import {
  DESCRIPTORS,
  FUNCTION_WORDS,
  POSITIONAL_DESCRIPTORS,
  PRE_YEAR_DESCRIPTORS,
  TRACK_WORDS,
  UPPER_CASE_DESCRIPTORS,
} from './wordLists';

const TRAILING_PUNCTUATION = ' -–—,:;+([{（';
const BRACKETED_NOTE = /(?!^)[[{【].*|\([^()]*$/;
const UNCLOSED_LEADING_BRACKET = /^\[(?!.*\])/;
const FINAL_PARENTHESES = / ?\(([^()]*)\)$/;
const ARTICLE_AND_ADJECTIVE = /^(?:the|an?) \S+$/i;
const CRC32 = /^[\da-f]{8}$/;

interface TitleContext {
  /** Whether the name has release tags anywhere. */
  isReleaseName: boolean;
  /** Whether a release tag follows the title, with no year between them. */
  isBeforeTag: boolean;
}

/** Removes the notes and the descriptive words at the end of `text`. */
export function trimTitle(text: string, context: TitleContext): string {
  let title = trimPunctuation(removeBracketedNote(text));
  let { isBeforeTag } = context;
  for (;;) {
    const suffixIndex =
      findParenthesizedNote(title, context) ??
      findDescriptor(title, { ...context, isBeforeTag });
    if (!suffixIndex) return title;
    const remainder = trimPunctuation(title.slice(0, suffixIndex));
    if (FUNCTION_WORDS.has(getLastWord(remainder).toLowerCase())) return title;
    isBeforeTag ||= TRACK_WORDS.has(getLastWord(title).toLowerCase());
    title = remainder;
  }
}

/** An unclosed bracket held the year or a tag, as in "Heat (Michael Mann 1995)". */
function removeBracketedNote(text: string): string {
  return text.replace(BRACKETED_NOTE, '').replace(UNCLOSED_LEADING_BRACKET, '');
}

/** Outside release names, parentheses can be part of a title: "I Am Curious (Yellow)". */
function findParenthesizedNote(
  title: string,
  { isReleaseName }: TitleContext,
): number | undefined {
  const match = title.endsWith(')') && FINAL_PARENTHESES.exec(title);
  if (!match) return undefined;
  const word = getLastWord(match[1] ?? '').toLowerCase();
  const isNote =
    isReleaseName || word === '' || isListedWord(word) || CRC32.test(word);
  return isNote ? match.index : undefined;
}

function findDescriptor(
  title: string,
  context: TitleContext,
): number | undefined {
  const lastWord = getLastWord(title);
  const index = title.length - lastWord.length;
  return isDescriptor(lastWord, title.slice(0, index).trimEnd(), context)
    ? index
    : undefined;
}

function isDescriptor(
  word: string,
  precedingText: string,
  { isReleaseName, isBeforeTag }: TitleContext,
): boolean {
  const key = word.toLowerCase();
  if (DESCRIPTORS.has(key)) return true;
  if (key.includes('-'))
    return isReleaseName && key.split('-').every(isListedWord);
  if (UPPER_CASE_DESCRIPTORS.has(key)) return hasTagCase(word, precedingText);
  if (!POSITIONAL_DESCRIPTORS.has(key)) return false;
  if (hasTagCase(word, precedingText)) return true;

  const isInTagPosition =
    isBeforeTag || (isReleaseName && PRE_YEAR_DESCRIPTORS.has(key));
  return isInTagPosition && !ARTICLE_AND_ADJECTIVE.test(precedingText);
}

function isListedWord(key: string): boolean {
  return (
    DESCRIPTORS.has(key) ||
    UPPER_CASE_DESCRIPTORS.has(key) ||
    POSITIONAL_DESCRIPTORS.has(key)
  );
}

/** Matches "LIMITED" and "LiMiTED", unless the whole title is in capitals. */
function hasTagCase(word: string, precedingText: string): boolean {
  const isUpperCaseTitle =
    /[A-Z]/.test(precedingText) && !/[a-z]/.test(precedingText);
  return /^[A-Zi]+$/.test(word) && !isUpperCaseTitle;
}

function getLastWord(text: string): string {
  return text.slice(text.lastIndexOf(' ') + 1);
}

function trimPunctuation(text: string): string {
  let end = text.length;
  while (end > 0 && TRAILING_PUNCTUATION.includes(text.charAt(end - 1))) {
    end -= 1;
  }
  return text.slice(0, end);
}
