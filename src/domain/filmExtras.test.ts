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
])(
  'finds no extra in %s with %j and %j',
  (name, fileNames, subdirectoryNames) => {
    expect([...findExtras(name, fileNames, subdirectoryNames)]).toEqual([]);
  },
);
