import {
  ALIEN,
  ALIEN_ID,
  createScannedLibrary,
  getFileNames,
  JAWS,
  JAWS_ID,
  MOON,
  rescanLibrary,
  runBackgroundWork,
} from '@test/support/testStore';
import { requestDownload } from '../downloads/thunks';
import { filmUserDataChanged } from '../filmUserData/slice';
import {
  clearResumePosition,
  setWatched,
  toggleHighlight,
} from '../filmUserData/thunks';
import { sortOrderChanged } from '../settings/slice';
import { selectContinueWatchingIds, selectVisibleFilmIds } from './selectors';
import { filterToggled, queryChanged } from './slice';

const LEON = 'Léon.1994.mp4';
const SINGIN = "Singin' in the Rain.mp4";
const UNMATCHED = 'kids_play.mp4';
const FILE_NAMES = [ALIEN, JAWS, LEON, MOON, SINGIN, UNMATCHED];

test.each([
  ['ALI', [ALIEN]],
  ['197', [ALIEN, JAWS]],
  ['horror', [ALIEN, JAWS]],
  ['wrecked rover', [MOON]],
  ['  fiction   2009 ', [MOON]],
  ['leon', [LEON]],
  ['LÉON', [LEON]],
  ['singin’ in', [SINGIN]],
  ["lady's", [SINGIN]],
  ['kids', [UNMATCHED]],
  ['.*', []],
  ['undefined', []],
])('the query "%s" finds %j', async (query, expected) => {
  const app = await createScannedLibrary(FILE_NAMES);

  app.store.dispatch(queryChanged(query));

  expect(getFileNames(app)).toEqual(expected);
});

test.each([
  [' HighLight ', [JAWS]],
  ['highlights', []],
  ['highlight jaws', []],
])(
  'with one highlighted film, the query "%s" finds %j',
  async (query, expected) => {
    const app = await createScannedLibrary(FILE_NAMES);
    app.store.dispatch(toggleHighlight(JAWS_ID));

    app.store.dispatch(queryChanged(query));

    expect(getFileNames(app)).toEqual(expected);
  },
);

test.each([
  ['highlighted', true, [JAWS]],
  ['unwatched', true, [JAWS, UNMATCHED, MOON]],
  ['downloaded', true, [ALIEN]],
  ['unmatched', true, [UNMATCHED]],
  ['genre', 'Science Fiction', [ALIEN, MOON]],
  ['decade', 1970, [ALIEN, JAWS]],
])('the filter %s=%s leaves %j', async (name, value, expected) => {
  const app = await createScannedLibrary([ALIEN, JAWS, MOON, UNMATCHED]);
  app.store.dispatch(toggleHighlight(JAWS_ID));
  app.store.dispatch(setWatched(ALIEN_ID, true));
  await app.store.dispatch(requestDownload(ALIEN_ID));
  await runBackgroundWork();

  app.store.dispatch(filterToggled({ name, value }));

  expect(getFileNames(app)).toEqual(expected);
});

test('sorts titles without regard to case or accents, and numbers by value', async () => {
  const expected = [
    'apple.mp4',
    'Éclair.mp4',
    'Fig 2.mp4',
    'Fig 10.mp4',
    'Zest.mp4',
  ];

  const app = await createScannedLibrary([...expected].reverse());

  expect(getFileNames(app)).toEqual(expected);
});

test('sorts by year, newest first and unknown last', async () => {
  const app = await createScannedLibrary([ALIEN, JAWS, MOON, UNMATCHED]);

  app.store.dispatch(sortOrderChanged('year'));

  expect(getFileNames(app)).toEqual([MOON, ALIEN, JAWS, UNMATCHED]);
});

test('sorts by recently added, then by title', async () => {
  const app = await createScannedLibrary([MOON, ALIEN]);
  await rescanLibrary(app, [MOON, ALIEN, JAWS]);

  app.store.dispatch(sortOrderChanged('recentlyAdded'));

  expect(getFileNames(app)).toEqual([JAWS, ALIEN, MOON]);
});

test('returns the same list after a highlight', async () => {
  const { store } = await createScannedLibrary(FILE_NAMES);
  const filmIds = selectVisibleFilmIds(store.getState());

  store.dispatch(toggleHighlight(ALIEN_ID));

  expect(selectVisibleFilmIds(store.getState())).toBe(filmIds);
});

describe('Continue watching', () => {
  async function createLibraryWithPositions() {
    const app = await createScannedLibrary([ALIEN, JAWS, MOON]);
    [ALIEN_ID, JAWS_ID].forEach((filmId, index) => {
      const changes = { positionSec: 600, playedAt: index + 1 };
      app.store.dispatch(filmUserDataChanged({ filmId, changes }));
    });
    return app;
  }

  test('lists the most recently played film first', async () => {
    const { store } = await createLibraryWithPositions();

    expect(selectContinueWatchingIds(store.getState())).toEqual([
      JAWS_ID,
      ALIEN_ID,
    ]);
  });

  test('omits a film that the viewer removed', async () => {
    const { store } = await createLibraryWithPositions();

    store.dispatch(clearResumePosition(JAWS_ID));

    expect(selectContinueWatchingIds(store.getState())).toEqual([ALIEN_ID]);
  });

  test('omits a film that left the server', async () => {
    const app = await createLibraryWithPositions();

    await rescanLibrary(app, [JAWS]);

    expect(selectContinueWatchingIds(app.store.getState())).toEqual([JAWS_ID]);
  });
});
