import fc from 'fast-check';
import { parseFilmPath } from './parseFilmPath';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 5, 15) }));
afterEach(() => jest.useRealTimers());

function testPaths(cases) {
  const rows = cases.map(([path, title, year]) => ({ path, title, year }));
  test.each(rows)('$path is $title ($year)', ({ path, title, year }) => {
    expect(parseFilmPath(path)).toEqual({
      parsedTitle: title,
      parsedYear: year,
    });
  });
}

describe('splits the name at the year', () => {
  testPaths([
    ['Vertigo.1958.mp4', 'Vertigo', 1958],
    ['rear_window_1954.m4v', 'rear window', 1954],
    ['Rope (1948).MKV', 'Rope', 1948],
    ['Rope(1948).mkv', 'Rope', 1948],
    ['Rope [1948].mkv', 'Rope', 1948],
    ['  Rope  -  1948 .mkv', 'Rope', 1948],
    ['七人の侍（1954）.mkv', '七人の侍', 1954],
    ['Rear+Window+1954.mkv', 'Rear Window', 1954],
    ['Rear%20Window%201954.mkv', 'Rear Window', 1954],
    ['Брат 1997г.mkv', 'Брат', 1997],
    ['1948 - Rope.mkv', 'Rope', 1948],
    ['(1948) Rope.mkv', 'Rope', 1948],
    ['[1948] Rope.mkv', 'Rope', 1948],
  ]);
});

describe('accepts a year from 1900 to the current year + 1', () => {
  testPaths([
    ['Voyage 1899.mp4', 'Voyage 1899'],
    ['Voyage 1900.mp4', 'Voyage', 1900],
    ['Voyage 2027.mp4', 'Voyage', 2027],
    ['Voyage 2028.mp4', 'Voyage 2028'],
    ['Voyage 20271.mp4', 'Voyage 20271'],
  ]);
});

describe('chooses among several numbers', () => {
  testPaths([
    ['Cherry 2000-1987.mkv', 'Cherry 2000', 1987],
    ['1917.2019.mkv', '1917', 2019],
    ['Dracula.2000.2000.720p.mkv', 'Dracula 2000', 2000],
    ['Metropolis (1927) restored 2010.mkv', 'Metropolis', 1927],
    [
      '2010 - The Year We Make Contact (1984).mkv',
      '2010 - The Year We Make Contact',
      1984,
    ],
    ['Ran.1985.BluRay.2021.Transfer.mkv', 'Ran', 1985],
    ['Ran.BluRay.1985.mkv', 'Ran', 1985],
    ['Ran.2160p.BT.2020.mkv', 'Ran'],
  ]);
});

describe('removes release tags', () => {
  testPaths([
    ['Ronin.1080p.BluRay.x264-GRP.mkv', 'Ronin'],
    ['Ronin WEB-DL.mkv', 'Ronin'],
    ['Ronin - Blu-ray.mkv', 'Ronin'],
    ['Ronin.BluRay1080p.mkv', 'Ronin'],
    ['Ronin.H.265.mkv', 'Ronin'],
    ['Ronin (1920x800).mkv', 'Ronin'],
    ['Ronin.DD5.1.mkv', 'Ronin'],
    ['Ronin_t03.mkv', 'Ronin'],
    ['Ronin CD2.mkv', 'Ronin'],
    ['Ronin.LiMiTED.PROPER.1998.mkv', 'Ronin', 1998],
    ['Ronin.French.DVDRip.mkv', 'Ronin'],
    ['Das.Boot.German.1981.DL.720p.mkv', 'Das Boot', 1981],
  ]);
});

describe('removes languages, tracks and part numbers', () => {
  testPaths([
    ['Ronin ITA-ENG 1080p.mkv', 'Ronin'],
    ['Ronin Ita Eng Sub Ita 720p.mkv', 'Ronin'],
    ['Ronin Audio Latino DVDRip.mkv', 'Ronin'],
    ['Ronin.Rus.Eng.1998.BDRip.mkv', 'Ronin', 1998],
    ['Ronin.2xRus.BDRip.mkv', 'Ronin'],
    ['Ronin Korean Dubbed 1998 720p.mkv', 'Ronin', 1998],
    ['Ronin.NLSubbed.mkv', 'Ronin'],
    ['Ronin.VOSTEN.mkv', 'Ronin'],
    ['Ronin.5.1.BluRay.mkv', 'Ronin'],
    ['Ronin - Disc 2.mkv', 'Ronin'],
    ['Ronin.1of2.mkv', 'Ronin'],
  ]);
});

describe('removes editions and notes', () => {
  testPaths([
    ['Brazil Director’s Cut.mkv', 'Brazil'],
    ['Blade Runner - The Final Cut (1982).mkv', 'Blade Runner', 1982],
    ['Blade.Runner.1982.Final.Cut.2007.mkv', 'Blade Runner', 1982],
    ['Grease 40th Anniversary Edition.mkv', 'Grease'],
    ['Le Grand Bleu - Version Longue.mkv', 'Le Grand Bleu'],
    ['Troy Versione Integrale.mkv', 'Troy'],
    ['Troya Versión Extendida.mkv', 'Troya'],
    ['Troy (0A1B2C3D).mkv', 'Troy'],
    ['Troy Unrated 2004.mkv', 'Troy', 2004],
    ['Troy (Extended) (2004).mkv', 'Troy', 2004],
    ['Troy {edition-Long}.mkv', 'Troy'],
    ['Troy [tmdbid-652].mkv', 'Troy'],
    ['Troy.tt0332452.mkv', 'Troy'],
    ['Troy (Action 2004).mkv', 'Troy', 2004],
    ['Troja (Troy) 2004 720p.mkv', 'Troja', 2004],
  ]);
});

describe('removes a prefix', () => {
  testPaths([
    ['www.example.org - Ronin (1998).mkv', 'Ronin', 1998],
    ['example.com@Ronin.1998.mkv', 'Ronin', 1998],
    ['[Group] Paprika [720p][0A1B2C3D].mkv', 'Paprika'],
    ['[Group][Paprika][720p].mkv', '[Paprika]'],
    ['[Group] 8 Mile [720p].mkv', '8 Mile'],
    ['[Group] 300 (2006).mkv', '300', 2006],
    ['[Group] 1917 (2019).mkv', '1917', 2019],
    ['[Ronin 1998] [720p].mkv', 'Ronin', 1998],
    ['03 - Goldfinger (1964).mkv', 'Goldfinger', 1964],
    ['@channel - Ronin.mkv', 'Ronin'],
    ['ITA - Ronin.mkv', 'Ronin'],
    ['(DivX - ITA) Ronin.mkv', 'Ronin'],
    ['3. Goldfinger.mkv', 'Goldfinger'],
    ['4K - Goldfinger.mkv', 'Goldfinger'],
  ]);
});

describe.each([
  '[REC]',
  '[REC] 2',
  '1917',
  '10 Cloverfield Lane',
  '300 - Rise of an Empire',
  '8-Bit Christmas',
  'Blade Runner 2049',
  'Body Cam',
  'Cam',
  "Charlotte's Web",
  "CHARLOTTE'S WEB",
  'Class of 1984',
  'Dual',
  'Dune Part 2',
  'Johnny English',
  'Mad Max',
  'Pardon My French',
  'Romeo+Juliet',
  'South Park - Bigger, Longer & Uncut',
  'The Browning Version',
  'The Darjeeling Limited',
  'The DVD',
  'The Final Cut',
  'The French Connection',
  'The Good German',
  'The Italian',
  'The Italian Job',
  'THX 1138',
  'Uncut Gems',
  'Voyage to Vostok',
])('keeps the title %s whole', title => {
  const dottedTitle = title.replaceAll(' ', '.');
  testPaths([
    [`${title}.mkv`, title],
    [`${title} (2019).mkv`, title, 2019],
    [`${dottedTitle}.2019.1080p.WEB-DL.x264-GRP.mkv`, title, 2019],
    [`${dottedTitle}.1080p.BluRay.mkv`, title],
  ]);
});

describe('reads the directory when the file name says less', () => {
  testPaths([
    ['Ronin (1998)/video.mp4', 'Ronin', 1998],
    ['Ronin/title_t00.mkv', 'Ronin'],
    ['Ronin (1998)/1080p.mkv', 'Ronin', 1998],
    ['Ronin (1998)/BDMV/STREAM/00001.mkv', 'Ronin', 1998],
    ['Ronin (1998)/9f86d081884c7d659a2f.mkv', 'Ronin', 1998],
    ['Léon (1994)/leon.mkv', 'Léon', 1994],
    ['Ronin.1998.720p.BluRay-GRP/grp-rnn.720p.mkv', 'Ronin', 1998],
    ['Cherry 2000 (1987)/Cherry 2000.mkv', 'Cherry 2000', 1987],
  ]);
});

describe('ignores the directory of a collection', () => {
  testPaths([
    ['Thrillers/Ronin.mkv', 'Ronin'],
    ['Watched 2021/Ronin.mkv', 'Ronin'],
    ['Rocky Collection (1976)/Rocky II.mkv', 'Rocky II'],
    ['X-Men.Trilogy.1080p/X-Men.mkv', 'X-Men'],
    ['Action 1080p/ant-man.mkv', 'ant-man'],
    ['Movies/video.mp4', 'video'],
  ]);
});

describe('never returns an empty title', () => {
  testPaths([
    ['1080p.mkv', '1080p'],
    ['8bit Heroes (2015).mkv', '8bit Heroes', 2015],
    ['(1984).mkv', '(1984)'],
    ['___.mp4', '___.mp4'],
  ]);
});

const NAME_FRAGMENTS = [
  ...' ._-/()[]{}',
  ...'a The 1 01 1999 1080p www com Extended Cut GERMAN tt0000001'.split(' '),
];

test('returns a title for any file name', () => {
  const nameArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...NAME_FRAGMENTS), size: 'medium' }),
  );

  fc.assert(
    fc.property(nameArbitrary, name => {
      expect(parseFilmPath(`${name}.mkv`).parsedTitle).toMatch(/\S/);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

// Exponential backtracking would not finish on these.
test('returns a title for any long repetition', () => {
  const unitArbitrary = fc.string({
    unit: fc.constantFrom(...NAME_FRAGMENTS),
    minLength: 1,
    maxLength: 4,
  });

  fc.assert(
    fc.property(unitArbitrary, unit => {
      const { parsedTitle } = parseFilmPath(`${unit.repeat(200)}!.mkv`);
      expect(parsedTitle).toMatch(/\S/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
