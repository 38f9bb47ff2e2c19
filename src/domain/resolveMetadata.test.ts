import { resolveMetadata } from './resolveMetadata';

const FILM = {
  fileName: 'alien.1978.mp4',
  parsedTitle: 'alien',
  parsedYear: 1978,
  runtimeMin: 116,
  thumbnailUrl: 'http://nas/thumbnail.jpg',
  matchState: 'matched',
};

const MOVIE = {
  externalId: '348',
  title: 'Alien',
  year: 1979,
  runtimeMin: 117,
  plot: 'Database plot',
  genres: ['Horror'],
  posterUri: 'https://db/poster.jpg',
  backdropUri: 'https://db/backdrop.jpg',
};

const NFO = {
  title: 'Nostromo',
  year: 1980,
  runtimeMin: 118,
  plot: 'Own plot',
  genres: ['Space'],
};

test('falls back to what the source itself gives', () => {
  expect(
    resolveMetadata({ ...FILM, matchState: 'pending' }, undefined, false),
  ).toEqual({
    provider: 'fallback',
    matchState: 'pending',
    title: 'alien',
    year: 1978,
    runtimeMin: 116,
    plot: '',
    genres: [],
    posterUri: 'http://nas/thumbnail.jpg',
  });
});

test('the movie database outranks the fallback', () => {
  expect(resolveMetadata(FILM, MOVIE, false)).toMatchObject({
    ...MOVIE,
    provider: 'moviedb',
  });
});

test('the .nfo file outranks the movie database', () => {
  expect(resolveMetadata({ ...FILM, nfo: NFO }, MOVIE, false)).toMatchObject({
    ...NFO,
    provider: 'nfo',
  });
});

test('an .nfo file with only a plot keeps the other fields of the database', () => {
  const film = { ...FILM, nfo: { plot: 'Own plot', genres: [] } };

  expect(resolveMetadata(film, MOVIE, false)).toMatchObject({
    ...MOVIE,
    plot: 'Own plot',
  });
});

test('local artwork outranks the remote artwork', () => {
  const film = {
    ...FILM,
    posterUrl: 'http://nas/poster.jpg',
    backdropUrl: 'http://nas/fanart.jpg',
  };

  expect(resolveMetadata(film, MOVIE, false)).toMatchObject({
    posterUri: 'http://nas/poster.jpg',
    backdropUri: 'http://nas/fanart.jpg',
  });
});

test('a manual match outranks the .nfo file and local artwork', () => {
  const film = { ...FILM, nfo: NFO, posterUrl: 'http://nas/poster.jpg' };

  expect(resolveMetadata(film, MOVIE, true)).toMatchObject({
    ...MOVIE,
    matchState: 'manual',
  });
});

test('a film without a match keeps the title of its .nfo file', () => {
  const film = { ...FILM, nfo: NFO, matchState: 'not_found' };

  expect(resolveMetadata(film, undefined, false).title).toBe('Nostromo');
});
