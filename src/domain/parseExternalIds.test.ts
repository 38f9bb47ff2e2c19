import { parseExternalIds } from './parseExternalIds';

test.each([
  'Alien (1979) {tmdb-348}.mkv',
  'Alien (1979) [tmdbid-348]/movie.mkv',
  'Alien [TMDBID=348].mkv',
  'Alien_tmdb-348.mkv',
  'https://www.themoviedb.org/movie/348-alien?language=de',
])('finds the TMDB id in %s', text => {
  expect(parseExternalIds(text)).toEqual({ tmdbId: '348' });
});

test.each([
  'Alien {imdb-tt0078748}.mkv',
  'Alien [imdbid-tt0078748]/movie.mkv',
  'Alien_TT0078748_720p.mkv',
  'tt0078748',
  'https://m.imdb.com/de/title/tt0078748/?ref_=x',
])('finds the IMDb id in %s', text => {
  expect(parseExternalIds(text)).toEqual({ imdbId: 'tt0078748' });
});

test('finds both ids in one text', () => {
  expect(parseExternalIds('Alien {tmdb-348}{imdb-tt0078748}.mkv')).toEqual({
    tmdbId: '348',
    imdbId: 'tt0078748',
  });
});

test('prefers the id of the file to that of its directory', () => {
  const path = 'Alien Collection {tmdb-8091}/Alien {tmdb-348}.mkv';

  expect(parseExternalIds(path)).toEqual({ tmdbId: '348' });
});

test.each([
  'Alien (1979).mkv',
  'Scott20190504.mp4',
  'Alien tt348.mkv',
  'Alien {tmdb-0}.mkv',
  'https://www.themoviedb.org/collection/8091',
  'https://www.themoviedb.org/tv/348',
])('finds no id in %s', text => {
  expect(parseExternalIds(text)).toEqual({});
});
