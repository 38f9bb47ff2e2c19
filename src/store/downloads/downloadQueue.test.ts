import {
  drainQueue,
  getDownload,
  getStates,
  startTwoDownloads,
} from '@test/support/testDownloads';
import {
  ALIEN,
  ALIEN_ID,
  createScannedLibrary,
  JAWS_ID,
  relaunchStore,
  runBackgroundWork,
} from '@test/support/testStore';
import { downloadCancelled } from './slice';
import { selectDownloadProgress } from './statusSlice';
import { requestDownload } from './thunks';

test('runs one download at a time', async () => {
  expect(getStates(await startTwoDownloads())).toEqual(['running', 'queued']);
});

test('writes under a temporary name until the file is complete', async () => {
  const { downloadFiles } = await startTwoDownloads();
  expect(downloadFiles.listFileNames()).toEqual([
    expect.stringMatching(/\.part$/),
  ]);

  await drainQueue();

  expect(downloadFiles.listFileNames()).toEqual([
    'Alien (1979).mp4',
    'Jaws (1975).mp4',
  ]);
});

test('reports the progress and the time left', async () => {
  const app = await startTwoDownloads();

  expect(
    selectDownloadProgress(app.store.getState(), getDownload(app).id),
  ).toMatchObject({
    doneBytes: 400_000_000,
    remainingSec: 6,
  });
});

test('writes nothing to storage for a progress tick', async () => {
  const { keyValueStorage } = await startTwoDownloads();
  keyValueStorage.writtenKeys.length = 0;

  await jest.advanceTimersByTimeAsync(4000);

  expect(keyValueStorage.writtenKeys).toEqual([]);
});

test('makes one download for a double tap', async () => {
  const { store, downloadFiles } = await createScannedLibrary([ALIEN]);

  void store.dispatch(requestDownload(ALIEN_ID));
  void store.dispatch(requestDownload(ALIEN_ID));
  await runBackgroundWork();

  expect(downloadFiles.requests).toHaveLength(1);
});

test('keeps the screen awake only while downloads run', async () => {
  const { screenControl } = await startTwoDownloads();
  expect([...screenControl.keepAwakeTags]).toEqual(['download']);

  await drainQueue();

  expect([...screenControl.keepAwakeTags]).toEqual([]);
});

test.each([
  ['running', ALIEN_ID, ['Jaws (1975).mp4']],
  ['queued', JAWS_ID, ['Alien (1979).mp4']],
])(
  'cancelling the %s download leaves only the other file',
  async (_, filmId, expected) => {
    const app = await startTwoDownloads();

    app.store.dispatch(downloadCancelled(getDownload(app, filmId).id));
    await drainQueue();

    expect(app.downloadFiles.listFileNames()).toEqual(expected);
  },
);

describe.each([
  {
    cause: 'The connection was lost.',
    interrupt: app =>
      app.downloadFiles.setFailure({ kind: 'transferInterrupted' }, 1),
  },
  {
    cause: 'There isn’t enough space on this device.',
    interrupt: app => app.downloadFiles.setFailure({ kind: 'diskFull' }, 1),
  },
  {
    cause: 'The server stopped sending.',
    async interrupt({ downloadFiles }) {
      downloadFiles.hangAfter(0);
      await jest.advanceTimersByTimeAsync(2000);
      downloadFiles.clearFaults();
    },
  },
  { cause: 'Reelbeam was closed during the copy.', interrupt: relaunchStore },
])('an interruption with the cause "$cause"', ({ cause, interrupt }) => {
  async function interruptFirstDownload() {
    const firstLaunch = await startTwoDownloads();
    const app = (await interrupt(firstLaunch)) ?? firstLaunch;
    await drainQueue();
    return app;
  }

  test('fails the download', async () => {
    expect(getDownload(await interruptFirstDownload())).toMatchObject({
      state: 'failed',
      error: cause,
    });
  });

  test('leaves no partial file, and the queue continues', async () => {
    const { downloadFiles } = await interruptFirstDownload();

    expect(downloadFiles.listFileNames()).toEqual(['Jaws (1975).mp4']);
  });

  test('can be retried', async () => {
    const app = await interruptFirstDownload();

    await app.store.dispatch(requestDownload(ALIEN_ID));
    await drainQueue();

    expect(getStates(app)).toEqual(['done', 'done']);
  });
});

test('fails a download that ends one byte short of the response’s length', async () => {
  const app = await createScannedLibrary([ALIEN]);
  app.downloadFiles.missingBytes = 1;

  await app.store.dispatch(requestDownload(ALIEN_ID));
  await drainQueue();

  expect(getStates(app)).toEqual(['failed']);
  expect(app.downloadFiles.listFileNames()).toEqual([]);
});

test('the queue waits while the device is offline', async () => {
  const app = await startTwoDownloads();
  app.networkMonitor.setConnectionType('none');
  app.downloadFiles.setFailure({ kind: 'unreachable' });
  await drainQueue();

  app.downloadFiles.clearFaults();
  app.networkMonitor.setConnectionType('lan');
  await drainQueue();

  expect(getStates(app)).toEqual(['failed', 'done']);
});
