import { parseNfo } from './parseNfo';

function readFields(content) {
  return parseNfo(new TextEncoder().encode(`<movie>${content}</movie>`)) ?? {};
}

test.each([
  ['<title>007</title>', '007'],
  ['<title>2.0</title>', '2.0'],
  ['<Title lang="en">\n  Alien\n</Title>', 'Alien'],
  ['<title>L&#233;on &#x26; I&apos;m &amp;lt;</title>', "Léon & I'm &lt;"],
  ['<title><![CDATA[Tom & <Jerry>]]></title>', 'Tom & <Jerry>'],
  ['<set><title>Saga</title></set><title>Alien</title>', 'Alien'],
  ['<!-- <title>Old</title> --><tag/><title>Alien</title>', 'Alien'],
  ['<title> </title>', undefined],
])('reads the title of %j', (content, title) => {
  expect(readFields(content)).toEqual({ title });
});

test.each([
  ['<premiered>1980-01-01</premiered><year>1979</year>', 1979],
  ['<year>0</year><premiered>1979-05-25</premiered>', 1979],
  ['<premiered>25.05.1979</premiered>', 1979],
  ['<year/><premiered>0001-01-01</premiered>', undefined],
])('reads the year of %s', (content, year) => {
  expect(readFields(content)).toEqual({ year });
});

test.each([
  ['<outline>Short</outline><plot>Long</plot>', 'Long'],
  ['<plot/><outline>Short</outline>', 'Short'],
  [
    '<plot>The <i>Nostromo</i> lands.<br/>Run.</plot>',
    'The Nostromo lands.\nRun.',
  ],
  ['<plot>A crew\r\n        wakes.\r\n    </plot>', 'A crew wakes.'],
  ['<plot>First.\r\n\r\nSecond.</plot>', 'First.\n\nSecond.'],
])('reads the plot of %j', (content, plot) => {
  expect(readFields(content)).toEqual({ plot });
});

test.each([
  '<genre>Horror</genre><genre/><genre>Sci-Fi</genre><genre>Horror</genre>',
  '<genres><genre>Horror</genre><genre>Sci-Fi</genre></genres>',
  '<genre>Horror / Sci-Fi</genre>',
  '<genre>Horror, Sci-Fi</genre>',
])('reads the genres of %s', content => {
  expect(readFields(content)).toEqual({ genres: ['Horror', 'Sci-Fi'] });
});

test.each([
  ['<uniqueid type="Tmdb">348</uniqueid>', { tmdbId: '348' }],
  ['<uniqueid type="imdb">tt0078748</uniqueid>', { imdbId: 'tt0078748' }],
  ['<id>1</id><tmdbId>348</tmdbId>', { tmdbId: '348' }],
  ['<imdb>tt0078748</imdb>', { imdbId: 'tt0078748' }],
  ['<id>348</id>', { tmdbId: '348' }],
  ['<id>tt0078748</id>', { imdbId: 'tt0078748' }],
  ['<tmdbid>0</tmdbid><imdbid>../account</imdbid>', {}],
  ['<uniqueid type="tmdbSet">8091</uniqueid>', {}],
  ['<id>77</id><uniqueid type="tvdb">77</uniqueid>', {}],
  ['<actor><tmdbid>10205</tmdbid></actor>', {}],
])('reads the ids of %s', (content, expected) => {
  expect(readFields(content)).toEqual(expected);
});

test.each([
  ['<thumb>http://images/a.jpg</thumb>', { posterUrl: 'http://images/a.jpg' }],
  [
    '<thumb aspect="set.poster">http://images/set.jpg</thumb><thumb aspect="poster">http://images/a.jpg</thumb>',
    { posterUrl: 'http://images/a.jpg' },
  ],
  [
    '<fanart><thumb>http://images/a.jpg</thumb><thumb>http://images/b.jpg</thumb></fanart>',
    { backdropUrl: 'http://images/a.jpg' },
  ],
  [
    '<fanart>http://images/a.jpg</fanart>',
    { backdropUrl: 'http://images/a.jpg' },
  ],
  [
    '<thumb aspect="fanart">http://images/a.jpg</thumb>',
    { backdropUrl: 'http://images/a.jpg' },
  ],
  ['<thumb>file:///a.jpg</thumb><fanart>smb://nas/a.jpg</fanart>', {}],
])('reads the http(s) artwork of %s', (content, expected) => {
  expect(readFields(content)).toEqual(expected);
});
