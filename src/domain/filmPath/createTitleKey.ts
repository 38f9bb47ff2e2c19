import { normalizeText } from '../normalizeText';

/** Titles that differ only in case, accents, spacing or punctuation have the same key. */
export function createTitleKey(title: string): string {
  return normalizeText(title)
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{N}]/gu, '');
}
