import fc from 'fast-check';
import {
  ALIEN,
  ALIEN_ID,
  createScannedLibrary,
  getFilm,
  JAWS,
  MOON,
  relaunchStore,
  rescanLibrary,
  runBackgroundWork,
} from '@test/support/testStore';
import { selectVisibleFilmIds } from '../library/selectors';
import { setManualMatch } from '../lookup/manualMatch';
import { languageChanged } from '../settings/slice';
import { clearCaches } from '../settings/thunks';
import { toggleHighlight } from './thunks';

async function createLibraryWithHighlight(paths) {
  const app = await createScannedLibrary(paths);
  app.store.dispatch(toggleHighlight(`id1/${paths[0]}`));
  return app;
}

test('persists a highlight before any timer runs', async () => {
  const app = await createLibraryWithHighlight([ALIEN]);
  await jest.advanceTimersByTimeAsync(0);

  expect(getFilm(await relaunchStore(app)).highlighted).toBe(true);
});

test('stores no entry for a film whose highlight was removed', async () => {
  const { store } = await createLibraryWithHighlight([ALIEN]);

  store.dispatch(toggleHighlight(ALIEN_ID));

  expect(store.getState().filmUserData).toEqual({});
});

test('keeps a highlight through an empty listing followed by a full one', async () => {
  const app = await createLibraryWithHighlight([ALIEN]);

  await rescanLibrary(app, []);
  await rescanLibrary(app, [ALIEN]);

  expect(getFilm(app).highlighted).toBe(true);
});

test('keeps a highlight when the file moves to another directory', async () => {
  const app = await createLibraryWithHighlight([ALIEN]);

  await rescanLibrary(app, [`Horror/${ALIEN}`]);

  expect(getFilm(app, `id1/Horror/${ALIEN}`).highlighted).toBe(true);
});

test('keeps a highlight when the cache is cleared', async () => {
  const app = await createLibraryWithHighlight([ALIEN]);

  app.store.dispatch(clearCaches());

  expect(getFilm(app).highlighted).toBe(true);
});

test.each([
  ['Heat (1995)/movie.mkv', 'Jaws (1975)/movie.mkv'],
  ['Dune (1984)/Dune.mkv', 'Dune (2021)/Dune.mkv'],
])('does not pass the highlight of %s to %s', async (oldPath, newPath) => {
  const app = await createLibraryWithHighlight([oldPath]);

  await rescanLibrary(app, [newPath]);

  expect(getFilm(app, `id1/${newPath}`).highlighted).toBe(false);
});

test('keeps a highlight on its own file while the disk with a duplicate stays mounted', async () => {
  const paths = [`Disk1/${ALIEN}`, `Disk2/${ALIEN}`];
  const app = await createLibraryWithHighlight(paths);

  await rescanLibrary(app, [paths[1]]);
  await rescanLibrary(app, paths);

  expect(paths.map(path => getFilm(app, `id1/${path}`).highlighted)).toEqual([
    true,
    false,
  ]);
});

describe('any sequence of rescans, failures and relaunches', () => {
  const FILE_NAMES = [ALIEN, JAWS, MOON];

  // Each step resolves with the running app if it replaces it.
  const STEPS = {
    rescan: (app, { fileNames, directory }) =>
      rescanLibrary(
        app,
        fileNames.map(fileName => directory + fileName),
      ),
    failSource: app => app.httpClient.setFailure({ kind: 'timeout' }, 2),
    interruptScan: app => app.httpClient.hangAfter(1),
    failMovieDb: app => app.movieDb.setFailure({ kind: 'serverError' }, 4),
    goOffline: app => app.networkMonitor.setConnectionType('none'),
    clearCache: app => void app.store.dispatch(clearCaches()),
    changeLanguage: app => void app.store.dispatch(languageChanged('de-DE')),
    relaunch: relaunchStore,
    relaunchWithoutCatalog(app) {
      const { values } = app.keyValueStorage;
      for (const key of values.keys())
        if (key.startsWith('catalog')) values.set(key, '{');
      return relaunchStore(app);
    },
  };

  const stepArbitrary = fc.record({
    name: fc.constantFrom('rescan', 'rescan', ...Object.keys(STEPS)),
    fileNames: fc.subarray(FILE_NAMES),
    directory: fc.constantFrom('', 'Archive/', 'Archive/Old/'),
  });

  async function runSteps(steps) {
    let app = await createLibraryWithHighlight(FILE_NAMES);
    await app.store.dispatch(setManualMatch(`id1/${JAWS}`, 'dune'));
    for (const step of steps) {
      await runBackgroundWork();
      app = (await STEPS[step.name](app, step)) ?? app;
    }
    app.httpClient.clearFaults();
    await rescanLibrary(app, FILE_NAMES);
    const films = selectVisibleFilmIds(app.store.getState()).map(id =>
      getFilm(app, id),
    );
    app.store.close();
    return Object.fromEntries(films.map(film => [film.fileName, film]));
  }

  test('loses no highlight and no manual match', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 12 }),
        async steps => {
          expect(await runSteps(steps)).toMatchObject({
            [ALIEN]: { highlighted: true },
            [JAWS]: { highlighted: false, manualMatchId: 'dune' },
            [MOON]: { highlighted: false },
          });
        },
      ),
      { seed: 1979, numRuns: 80 },
    );
  });
});
