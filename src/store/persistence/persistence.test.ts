import {
  ALIEN,
  ALIEN_ID,
  createFileNames,
  createScannedLibrary,
  getFileNames,
  getFilm,
  getSnackbarText,
  JAWS,
  launchStore,
  relaunchStore,
  rescanLibrary,
  runBackgroundWork,
} from '@test/support/testStore';
import { toggleHighlight } from '../filmUserData/thunks';
import { openStore } from '../openStore';
import { MIGRATIONS } from './userData';

const USER_DATA_KEY = 'persist:userData';

/** Returns the fakes of an app that has stored a highlight and has then been closed. */
async function createClosedApp() {
  const app = await createScannedLibrary([ALIEN]);
  app.store.dispatch(toggleHighlight(ALIEN_ID));
  await runBackgroundWork();
  app.store.close();
  app.keyValueStorage.writtenKeys.length = 0;
  return app;
}

function replaceInUserData({ values }, pattern, replacement) {
  values.set(
    USER_DATA_KEY,
    values.get(USER_DATA_KEY).replace(pattern, replacement),
  );
}

afterEach(() => delete MIGRATIONS[1]);

test('waits for a slow read and loses nothing', async () => {
  const app = await createClosedApp();
  app.keyValueStorage.setDelay(60_000);

  const opening = openStore(app);
  await jest.advanceTimersByTimeAsync(61_000);
  const store = await opening;
  store.close();

  expect(getFilm({ store }).highlighted).toBe(true);
});

test.each([
  ['a rejected read', storage => storage.setFailure({ kind: 'unexpected' }, 1)],
  ['corrupt JSON', storage => replaceInUserData(storage, /.{9}$/, '')],
  ['an invalid field', storage => replaceInUserData(storage, 'true', '7')],
  [
    'data of a later release',
    storage => replaceInUserData(storage, 'version":1', 'version":2'),
  ],
  [
    'a throwing migration',
    storage => {
      replaceInUserData(storage, 'version":1', 'version":0');
      MIGRATIONS[1] = () => {
        throw new Error('Migration failed');
      };
    },
  ],
])('after %s, refuses to open and writes nothing', async (_, causeFault) => {
  const app = await createClosedApp();
  causeFault(app.keyValueStorage);

  await expect(openStore(app)).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(app.keyValueStorage.writtenKeys).toEqual([]);
});

test('opens whole on a retry after a rejected read', async () => {
  const app = await createClosedApp();
  app.keyValueStorage.setFailure({ kind: 'unexpected' }, 1);
  await expect(openStore(app)).rejects.toThrow();

  expect(getFilm(await launchStore(app)).highlighted).toBe(true);
});

test('a corrupt catalog costs no user data', async () => {
  const app = await createClosedApp();
  const { values } = app.keyValueStorage;
  for (const key of values.keys())
    if (key !== USER_DATA_KEY) values.set(key, 'null');

  expect(getFilm(await launchStore(app)).highlighted).toBe(true);
});

describe('a failed write', () => {
  async function failWrite(causeWrite) {
    const app = await createScannedLibrary([ALIEN]);
    // redux-persist also logs the failure.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    app.keyValueStorage.setFailure({ kind: 'diskFull' });
    await causeWrite(app);
    await runBackgroundWork();
    return app;
  }

  const highlightAlien = app => app.store.dispatch(toggleHighlight(ALIEN_ID));
  const addJaws = app => rescanLibrary(app, [ALIEN, JAWS]);

  test.each([
    ['user data', highlightAlien],
    ['the catalog', addJaws],
  ])('of %s is reported', async (_, causeWrite) => {
    expect(getSnackbarText(await failWrite(causeWrite))).toBe(
      'Your changes couldn’t be saved. Free up some space on this device.',
    );
  });

  test('of user data is repeated once there is space', async () => {
    const app = await failWrite(highlightAlien);

    app.keyValueStorage.clearFaults();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getFilm(await relaunchStore(app)).highlighted).toBe(true);
  });

  test('of the catalog is repeated once there is space', async () => {
    const app = await failWrite(addJaws);
    app.networkMonitor.setConnectionType('none');

    app.keyValueStorage.clearFaults();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getFileNames(await relaunchStore(app))).toEqual([ALIEN, JAWS]);
  });
});

test('one new film in a large library rewrites one key of films', async () => {
  const fileNames = createFileNames(2000);
  const app = await createScannedLibrary(fileNames);
  app.keyValueStorage.writtenKeys.length = 0;

  await rescanLibrary(app, [...fileNames, JAWS]);

  expect(
    app.keyValueStorage.writtenKeys.filter(key => key.includes('films')),
  ).toHaveLength(1);
});
