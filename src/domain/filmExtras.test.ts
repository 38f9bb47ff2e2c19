import { findExtras } from './filmExtras';

test.each([
  'sample.mkv',
  'Sample-alien.mkv',
  'Alien.1979.1080p.sample.mkv',
  'trailer.mp4',
  'Alien (1979)-trailer.mp4',
  'Alien (1979) - Trailer 2.MP4',
  'On Set-behindthescenes.mkv',
  'Cocoon-deleted.mkv',
  'The Crew-interview.m4v',
  'Trailer (1080p).mp4',
  'Alien.1979.Trailer.1080p.mp4',
  'grp-alien-sample-720p.mkv',
  'behind_the_scenes.mp4',
  'The Making of Alien.mkv',
])('finds %s in a film’s own directory', fileName => {
  const extras = findExtras('Alien (1979)', ['Alien.1979.mkv', fileName], []);

  expect([...extras]).toEqual([fileName]);
});

test.each(['Extras', 'Sample', 'trailers', 'Behind The Scenes', 'Shorts'])(
  'finds the subdirectory %s in a film’s own directory',
  name => {
    expect([...findExtras('Alien', ['Alien.mkv'], [name, 'CD2'])]).toEqual([
      name,
    ]);
  },
);

test('finds an extra beside two versions of one film', () => {
  const fileNames = [
    'Alien.1979.720p.mp4',
    'Alien.1979.2160p.mkv',
    'trailer.mp4',
  ];

  expect([...findExtras('Alien', fileNames, [])]).toEqual(['trailer.mp4']);
});

test('finds the trailer of a film whose format is not listed', () => {
  expect([...findExtras('Alien', ['Alien-trailer.mp4'], [])]).toEqual([
    'Alien-trailer.mp4',
  ]);
});

test.each([
  ['The Trailer (2014)', ['The Trailer.mkv'], []],
  ['Interview (2007)', ['Interview.mkv'], []],
  ['Comedy', ['Airplane.mkv', 'Trailer Park Boys.mkv'], []],
  ['Drama', ['heat.mp4', 'the-big-short.mp4'], []],
  ['Animation', ['Up.2009.mp4'], ['Shorts', 'Other']],
  ['Alien', ['Alien.mkv', 'Aliens.mkv'], ['Shorts']],
  ['By Genre', [], ['Shorts', 'Other']],
  ['Watched 2021', ['Heat.mkv', 'the-big-short.mp4'], ['Shorts', 'Other']],
  ['Oscars (2020)', ['Parasite (2019).mkv'], ['Shorts']],
  ['Sundance (2020)', [], ['Features', 'Shorts']],
  ['The Making of a Lady (2012)', ['The.Making.of.a.Lady.2012.mkv'], []],
])(
  'finds no extra in %s with %j and %j',
  (name, fileNames, subdirectoryNames) => {
    expect([...findExtras(name, fileNames, subdirectoryNames)]).toEqual([]);
  },
);

test.each([
  ['a title like an extra', 'Interview (2007)', ['Interview.mkv']],
  ['a hyphenated title', 'The Big Short', ['the-big-short.mkv']],
  ['a translated title', 'Die Welle (2008)', ['The.Wave.2008.mkv']],
  ['two parts', 'Gandhi', ['Gandhi Part 1.mkv', 'Gandhi Part 2.mkv']],
  ['an unrecognised video', 'Jaws (1975)', ['Jaws.mkv', 'Shark Facts.mkv']],
  ['no listed file', 'Ran (1985)', []],
])('finds the extras of a film with %s', (_, name, fileNames) => {
  const extras = findExtras(name, [...fileNames, 'US Trailer.mp4'], ['Extras']);

  expect([...extras]).toEqual(['US Trailer.mp4', 'Extras']);
});
