import {
  ALIEN,
  createFileNames,
  createScannedLibrary,
  createTestFakes,
  getFilm,
  getSnackbarText,
  JAWS,
  rescanLibrary,
  runBackgroundWork,
} from '@test/support/testStore';
import { languageChanged } from '../settings/slice';
import { priorityFilmsChanged, selectLookupProgress } from './slice';

const DAY_MS = 24 * 60 * 60_000;

function createLibraryWithMovieDb(files, configureMovieDb) {
  const fakes = createTestFakes();
  configureMovieDb(fakes.movieDb);
  return createScannedLibrary(files, { fakes });
}

test('searches by the parsed title and year, in the language of the device', async () => {
  const { movieDb } = await createScannedLibrary([ALIEN]);

  expect(movieDb.calls).toEqual(['search Alien 1979', 'fetch alien en-GB']);
});

test('searches once more without the year', async () => {
  const { movieDb } = await createScannedLibrary(['Jaws.1976.mp4']);

  expect(movieDb.calls).toEqual([
    'search Jaws 1976',
    'search Jaws',
    'fetch jaws en-GB',
  ]);
});

test('shows the file name of a film that has no result', async () => {
  const app = await createScannedLibrary(['kids_play.mp4']);

  expect(getFilm(app, 'id1/kids_play.mp4').metadata).toMatchObject({
    matchState: 'not_found',
    title: 'kids_play.mp4',
    posterUri: undefined,
  });
});

test('replaces the search with a TMDB id from the file name', async () => {
  const { movieDb } = await createLibraryWithMovieDb(
    ['Nostromo {tmdb-348}.mp4'],
    ({ movies }) => {
      movies[0].externalId = '348';
    },
  );

  expect(movieDb.calls).toEqual(['fetch 348 en-GB']);
});

test('replaces the search with an IMDb id from the .nfo file', async () => {
  const files = {
    'a.mp4': 1,
    'a.nfo': '<movie><imdbid>tt0062622</imdbid></movie>',
  };

  const { movieDb } = await createLibraryWithMovieDb(files, ({ movies }) => {
    movies[0].imdbId = 'tt0062622';
  });

  expect(movieDb.calls).toEqual(['find tt0062622', 'fetch 2001 en-GB']);
});

test('looks a film up again when its .nfo file names another film', async () => {
  const app = await createScannedLibrary([ALIEN]);

  await rescanLibrary(app, {
    [ALIEN]: 1,
    'Alien.1979.nfo': '<movie><title>Aliens</title><year>1986</year></movie>',
  });

  expect(getFilm(app).metadata.externalId).toBe('aliens');
});

test('runs four lookups at once', async () => {
  const { movieDb } = await createLibraryWithMovieDb(createFileNames(20), db =>
    db.setDelay(50),
  );

  expect(movieDb.maxConcurrentCallCount).toBe(4);
});

test('looks up the films on screen first', async () => {
  const app = await createLibraryWithMovieDb(createFileNames(40), db =>
    db.setDelay(3000),
  );

  app.store.dispatch(priorityFilmsChanged(['id1/Film 33 (2000).mp4']));
  app.movieDb.calls.length = 0;
  await runBackgroundWork();

  expect(app.movieDb.calls[0]).toBe('search Film 33 2000');
});

test('reports its progress', async () => {
  const { store } = await createLibraryWithMovieDb(createFileNames(10), db =>
    db.setDelay(2000),
  );

  expect(selectLookupProgress(store.getState())).toEqual({
    doneCount: 4,
    totalCount: 10,
  });
});

test('updates the store in batches', async () => {
  const { store } = await createLibraryWithMovieDb(createFileNames(2000), db =>
    db.setDelay(10),
  );
  const catalogs = new Set();
  store.subscribe(() => catalogs.add(store.getState().catalog));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(selectLookupProgress(store.getState())).toBeUndefined();
  expect(catalogs.size).toBeLessThanOrEqual(8);
});

test('matches a film after a 429 response', async () => {
  const app = await createLibraryWithMovieDb([ALIEN], db =>
    db.setFailure({ kind: 'rateLimited' }, 1),
  );

  expect(getFilm(app).metadata.matchState).toBe('matched');
});

describe.each([
  'unreachable',
  'timeout',
  'serverError',
  'forbidden',
  'invalidResponse',
])('when the database fails with %s', kind => {
  test('the film keeps its fallback details', async () => {
    const app = await createLibraryWithMovieDb([ALIEN], db =>
      db.setFailure({ kind }),
    );

    expect(getFilm(app).metadata).toMatchObject({
      provider: 'fallback',
      matchState: 'pending',
      title: 'Alien',
      year: 1979,
    });
  });

  test('the next refresh tries again', async () => {
    const app = await createLibraryWithMovieDb([ALIEN], db =>
      db.setFailure({ kind }, 1),
    );

    await rescanLibrary(app);

    expect(getFilm(app).metadata.matchState).toBe('matched');
  });
});

test('stops asking a database that keeps failing', async () => {
  const { movieDb } = await createLibraryWithMovieDb(createFileNames(100), db =>
    db.setFailure({ kind: 'unreachable' }),
  );

  expect(movieDb.calls.length).toBeLessThanOrEqual(12);
});

describe('a rejected key', () => {
  const rejectKey = db => db.setFailure({ kind: 'unauthorized' });

  test('stops the queue, also for later rescans', async () => {
    const app = await createLibraryWithMovieDb(createFileNames(20), rejectKey);

    await rescanLibrary(app);

    expect(app.movieDb.calls).toHaveLength(4);
  });

  test('is reported once', async () => {
    const app = await createLibraryWithMovieDb(createFileNames(20), rejectKey);

    expect(getSnackbarText(app)).toBe('TMDB rejected your movie database key.');
    expect(app.store.getState().snackbar.sequenceNumber).toBe(1);
  });
});

test.each([
  [29, []],
  [31, ['fetch alien en-GB']],
])(
  'after %d days, a rescan makes the calls %j',
  async (dayCount, expectedCalls) => {
    const app = await createScannedLibrary([ALIEN]);
    app.movieDb.calls.length = 0;
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);

    await rescanLibrary(app);

    expect(app.movieDb.calls).toEqual(expectedCalls);
  },
);

test('keeps outdated details when their refresh fails', async () => {
  const app = await createScannedLibrary([ALIEN]);
  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  app.movieDb.setFailure({ kind: 'unreachable' });

  await rescanLibrary(app);

  expect(getFilm(app).metadata).toMatchObject({
    matchState: 'matched',
    runtimeMin: 117,
  });
});

test('fetches the details again when the language changes', async () => {
  const app = await createScannedLibrary([ALIEN, JAWS]);
  app.movieDb.calls.length = 0;

  app.store.dispatch(languageChanged('de-DE'));
  await runBackgroundWork();

  expect(app.movieDb.calls).toEqual(['fetch alien de-DE', 'fetch jaws de-DE']);
});
