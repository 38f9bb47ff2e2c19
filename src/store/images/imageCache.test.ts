import {
  ALIEN,
  createScannedLibrary,
  createTestFakes,
  getFilm,
  JAWS,
  launchStore,
  MOON,
  relaunchStore,
  rescanLibrary,
  runBackgroundWork,
} from '@test/support/testStore';
import { listKeys } from '../catalog/table';
import { cacheLimitChanged } from '../settings/slice';
import { clearCaches } from '../settings/thunks';
import { imageRequested } from './actions';
import { selectCacheBytes } from './selectors';

const MB = 1_000_000;

function getCachedNames({ store }) {
  return listKeys(store.getState().catalog.images)
    .map(url => url.split('/').at(-1))
    .sort();
}

/** Shows the images one after another, minutes apart. */
async function showImages({ store }, names) {
  for (const name of names) {
    store.dispatch(imageRequested(`http://nas/${name}`));
    await jest.advanceTimersByTimeAsync(120_000);
  }
}

function createFakesWithImageSize(imageBytes) {
  const fakes = createTestFakes();
  fakes.imageFiles.getRemoteSize = () => imageBytes;
  return fakes;
}

/** The cache has room for two images. */
async function launchWithSmallCache() {
  const app = await launchStore(createFakesWithImageSize(4 * MB));
  app.store.dispatch(cacheLimitChanged(10));
  return app;
}

test('makes one request for a URL that is shown several times at once', async () => {
  const app = await launchStore();
  app.imageFiles.setDelay(100);

  app.store.dispatch(imageRequested('http://nas/a'));
  await showImages(app, ['a', 'a']);

  expect(app.imageFiles.requests).toHaveLength(1);
});

test('serves a cached image after a relaunch without a request', async () => {
  const firstLaunch = await launchStore();
  await showImages(firstLaunch, ['a']);

  await showImages(await relaunchStore(firstLaunch), ['a']);

  expect(firstLaunch.imageFiles.requests).toHaveLength(1);
});

test('evicts the least recently used image and its file', async () => {
  const app = await launchWithSmallCache();

  await showImages(app, ['a', 'b', 'a', 'c']);

  expect(getCachedNames(app)).toEqual(['a', 'c']);
  expect(app.imageFiles.listFileNames()).toHaveLength(2);
});

test('evicts when the limit is lowered', async () => {
  const app = await launchWithSmallCache();
  await showImages(app, ['a', 'b']);

  app.store.dispatch(cacheLimitChanged(5));
  await runBackgroundWork();

  expect(getCachedNames(app)).toEqual(['b']);
});

test('fetches an image again after the system has purged its file', async () => {
  const app = await launchStore();
  await showImages(app, ['a']);
  app.imageFiles.deleteAllFiles();

  await showImages(app, ['a']);

  expect(app.imageFiles.listFileNames()).toHaveLength(1);
});

test('skips an image above 20 MB and leaves no file', async () => {
  const app = await launchStore(createFakesWithImageSize(21 * MB));

  await showImages(app, ['a']);

  expect([...getCachedNames(app), ...app.imageFiles.listFileNames()]).toEqual(
    [],
  );
});

test('abandons an image that trickles for more than a minute', async () => {
  const app = await launchStore();
  app.imageFiles.stepCount = 1000;
  app.imageFiles.setDelay(1000);

  await showImages(app, ['a']);

  expect(app.imageFiles.listFileNames()).toEqual([]);
});

test('deletes a file whose entry was never stored', async () => {
  const app = await launchStore();
  app.store.dispatch(imageRequested('http://nas/a'));
  await jest.advanceTimersByTimeAsync(100);

  await relaunchStore(app);

  expect(app.imageFiles.listFileNames()).toEqual([]);
});

test('Clear cache removes the images and the details', async () => {
  const app = await createScannedLibrary([ALIEN]);
  app.networkMonitor.setConnectionType('none');

  app.store.dispatch(clearCaches());

  expect(selectCacheBytes(app.store.getState())).toBe(0);
  expect(app.imageFiles.listFileNames()).toEqual([]);
  expect(getFilm(app).metadata.provider).toBe('fallback');
});

describe('prefetching', () => {
  async function createLibraryWithFullCache() {
    const firstLaunch = await launchWithSmallCache();
    await showImages(firstLaunch, ['a']);
    firstLaunch.store.close();
    firstLaunch.createId = () => 'id1';
    return createScannedLibrary([ALIEN, JAWS, MOON], { fakes: firstLaunch });
  }

  test('caches every cover of the Library', async () => {
    const app = await createScannedLibrary([ALIEN, JAWS]);

    expect(getCachedNames(app)).toEqual([
      'alien-poster.jpg',
      'jaws-poster.jpg',
    ]);
  });

  test('stops at the limit and evicts nothing', async () => {
    const app = await createLibraryWithFullCache();

    expect(getCachedNames(app)).toEqual(['a', 'alien-poster.jpg']);
  });

  test('does not request a cover that did not fit again', async () => {
    const app = await createLibraryWithFullCache();
    app.imageFiles.requests.length = 0;

    await rescanLibrary(app);

    expect(app.imageFiles.requests).toEqual([]);
  });

  test('restores purged covers at the next launch', async () => {
    const app = await createScannedLibrary([ALIEN]);
    app.imageFiles.deleteAllFiles();

    await relaunchStore(app);

    expect(app.imageFiles.listFileNames()).toHaveLength(1);
  });

  test('tries an unreachable host again at the next rescan', async () => {
    const fakes = createTestFakes();
    fakes.imageFiles.setFailure({ kind: 'unreachable' }, 1);
    const app = await createScannedLibrary([ALIEN], { fakes });

    await rescanLibrary(app);

    expect(getCachedNames(app)).toEqual(['alien-poster.jpg']);
  });

  test('uses no mobile data', async () => {
    const fakes = createTestFakes();
    fakes.networkMonitor.setConnectionType('cellular');

    await createScannedLibrary([ALIEN], { fakes });

    expect(fakes.imageFiles.requests).toEqual([]);
  });
});
