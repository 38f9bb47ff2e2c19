// Unicode does not decompose these, and phone keyboards insert the punctuation by themselves.
const PLAIN_FORMS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};

const REPLACED_CHARACTER = new RegExp(
  `[\\u0300-\\u036f${Object.keys(PLAIN_FORMS).join('')}]`,
  'g',
);

/** Removes the differences that search and sorting ignore: case, accents and typographic punctuation. */
export function normalizeText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED_CHARACTER, character => PLAIN_FORMS[character] ?? '');
}
