import fc from 'fast-check';
import { parseNfo } from './parseNfo';

const MOVIE = '<movie><title>Léon</title></movie>';

function parseText(text, encoding = 'utf8') {
  return parseNfo(new Uint8Array(Buffer.from(text, encoding)));
}

function declareEncoding(encoding) {
  return `<?xml version="1.0" encoding="${encoding}"?>\n`;
}

test('reads the details of a film', () => {
  const text = `<movie>
    <title>Alien</title>
    <year>1979</year>
    <runtime>117 min</runtime>
    <plot>Test plot</plot>
    <genre>Horror</genre>
  </movie>`;

  expect(parseText(text)).toStrictEqual({
    title: 'Alien',
    year: 1979,
    runtimeMin: 117,
    plot: 'Test plot',
    genres: ['Horror'],
  });
});

test.each([
  ['UTF-8 with a BOM', '\uFEFF', 'utf8'],
  ['UTF-16 with a BOM', '\uFEFF', 'utf16le'],
  [
    'UTF-16 that declares UTF-8',
    `\uFEFF${declareEncoding('UTF-8')}`,
    'utf16le',
  ],
  ['UTF-16 without a BOM', declareEncoding('UTF-16'), 'utf16le'],
  ['UTF-8 that declares UTF-16', declareEncoding('utf-16'), 'utf8'],
  ['declared ISO-8859-1', declareEncoding('ISO-8859-1'), 'latin1'],
  [
    'a blank line before the declaration',
    `\n${declareEncoding('UTF-8')}`,
    'utf8',
  ],
  [
    'a <movie> in a comment',
    '<!-- <movie><title>Old</title></movie> -->',
    'utf8',
  ],
  ['a comment before the root', '<!-- created on 2024-01-01 -->', 'utf8'],
])('reads %s', (_, prefix, encoding) => {
  expect(parseText(prefix + MOVIE, encoding)).toEqual({ title: 'Léon' });
});

test.each([
  [
    `${MOVIE}\nhttps://www.themoviedb.org/movie/101-leon`,
    { title: 'Léon', tmdbId: '101' },
  ],
  [
    '<movie><id>101</id></movie>https://www.themoviedb.org/movie/1',
    { tmdbId: '101' },
  ],
  ['https://www.imdb.com/title/tt0110413/', { imdbId: 'tt0110413' }],
  ['<<< RELEASE >>>\n  imdb.com/title/tt0110413', { imdbId: 'tt0110413' }],
  ['<movie><plot>Like tt0110413</plot></movie>', { plot: 'Like tt0110413' }],
])('takes ids from links outside the XML in %j', (text, expected) => {
  expect(parseText(text)).toEqual(expected);
});

test('reads end tags in CDATA as text', () => {
  const text = '<movie><plot><![CDATA[</plot></movie>]]></plot></movie>';

  expect(parseText(text)).toEqual({ plot: '</plot></movie>' });
});

test('omits a title with undecodable bytes', () => {
  const text = '<movie><title>Léon</title><year>1994</year></movie>';

  expect(parseText(text, 'latin1')).toEqual({ year: 1994 });
});

test('reads the first of several <movie> elements', () => {
  expect(parseText(`${MOVIE}<movie><year>1995</year></movie>`)).toEqual({
    title: 'Léon',
  });
});

test.each([
  ['an empty file', ''],
  ['empty elements', '<movie><title/><runtime>0</runtime></movie>'],
  ['a truncated file', '<movie><title>Alien</title><plot>A cr'],
  ['mismatched tags', '<movie><title>Alien</plot></movie>'],
  ['a bare ampersand', '<movie><title>Tom & Jerry</title></movie>'],
  [
    'a malformed unused element',
    '<movie><title>Alien</title><actor><name></actor></movie>',
  ],
  ['another root', '<tvshow><title>Lost</title><id>tt0411008</id></tvshow>'],
  ['an HTML page', '<!DOCTYPE html><html><title>Sign in</title></html>'],
  [
    'deep nesting',
    `<movie><plot>${'<i>'.repeat(5000)}${'</i>'.repeat(5000)}</plot></movie>`,
  ],
  ['1 MB of attributes', `<movie><a${' b="c"'.repeat(160_000)}></movie>`],
  ['1 MB of entities', `<movie><a>${'&amp;'.repeat(190_000)}</movie>`],
  [
    '1 MB of unused elements',
    `<movie><a>${'<b/>'.repeat(240_000)}</a></movie>`,
  ],
  ['1 MB of start tags', '<movie>'.repeat(140_000)],
  [
    '1 MB of unclosed comments',
    `<movie><![CDATA[${'<!--'.repeat(240_000)}]]></movie>`,
  ],
])('ignores %s', (_, text) => {
  expect(parseText(text)).toBeUndefined();
});

describe('yields non-empty fields or undefined for', () => {
  const tagName = fc.constantFrom(
    'title',
    'year',
    'runtime',
    'plot',
    'genre',
    'id',
    'thumb',
    'fanart',
    'movie',
    '__proto__',
    'constructor',
  );
  const content = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '1979',
      '&#0;',
      '&#x110000;',
      '&x;',
      '<![CDATA[',
      ']]>',
      '<!--',
      '<?',
      '<b/>',
    ),
  );
  const element = fc
    .tuple(tagName, content)
    .map(([name, text]) => `<${name}>${text}</${name}>`);
  const markup = fc
    .array(element)
    .map(elements =>
      new TextEncoder().encode(`<movie>${elements.join('')}</movie>`),
    );

  test.each([
    ['arbitrary bytes', fc.uint8Array({ size: 'medium' })],
    ['arbitrary markup', markup],
  ])('%s', (_, arbitraryBytes) => {
    fc.assert(
      fc.property(arbitraryBytes, bytes => {
        const values = Object.values(parseNfo(bytes) ?? {});
        expect(values.filter(value => !value || value.length === 0)).toEqual(
          [],
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
