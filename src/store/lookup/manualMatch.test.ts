import {
  ALIEN,
  ALIEN_ID,
  createScannedLibrary,
  getFilm,
  launchStore,
  rescanLibrary,
  runBackgroundWork,
} from '@test/support/testStore';
import { languageChanged } from '../settings/slice';
import { clearCaches } from '../settings/thunks';
import { searchMovies, setManualMatch, undoManualMatch } from './manualMatch';

async function createLibraryWithManualMatch() {
  const app = await createScannedLibrary([ALIEN]);
  await app.store.dispatch(setManualMatch(ALIEN_ID, 'aliens'));
  return app;
}

test.each([
  ['a rescan', app => rescanLibrary(app)],
  ['a language change', app => app.store.dispatch(languageChanged('fr-FR'))],
  ['Clear cache', app => app.store.dispatch(clearCaches())],
  [
    'a refresh after 30 days',
    app => {
      jest.setSystemTime(Date.UTC(2026, 5, 1));
      return rescanLibrary(app);
    },
  ],
])('a manual match survives %s', async (_, causeChange) => {
  const app = await createLibraryWithManualMatch();

  await causeChange(app);
  await runBackgroundWork();

  expect(getFilm(app).metadata).toMatchObject({
    matchState: 'manual',
    title: 'Aliens',
    year: 1986,
  });
});

test('undoing a manual match restores the automatic one', async () => {
  const app = await createLibraryWithManualMatch();
  app.store.dispatch(clearCaches());

  app.store.dispatch(undoManualMatch(ALIEN_ID));
  await runBackgroundWork();

  expect(getFilm(app).metadata).toMatchObject({
    matchState: 'matched',
    title: 'Alien',
  });
});

test.each([
  ['the database is unreachable', 'aliens', { kind: 'unreachable' }],
  ['the database has no such id', 'removed', undefined],
])('leaves the film as it was when %s', async (_, externalId, failure) => {
  const app = await createScannedLibrary([ALIEN]);
  app.movieDb.setFailure(failure);

  await expect(
    app.store.dispatch(setManualMatch(ALIEN_ID, externalId)),
  ).rejects.toThrow();

  expect(getFilm(app).metadata.matchState).toBe('matched');
});

test.each([
  [' dune ', ['dune', 'dune-1984']],
  ['Dune 1984', ['dune-1984']],
  ['Dune (2021)', ['dune']],
  ['Blade Runner 2049', ['sequel']],
])('a search for "%s" finds %j', async (text, expectedIds) => {
  const { store, movieDb } = await launchStore();
  movieDb.movies.push({
    externalId: 'sequel',
    title: 'Blade Runner 2049',
    year: 2017,
  });

  const results = await store.dispatch(searchMovies(text));

  expect(results.map(movie => movie.externalId)).toEqual(expectedIds);
});
