import {
  ALIEN,
  ALIEN_ID,
  createScannedLibrary,
  relaunchStore,
  rescanLibrary,
  runBackgroundWork,
  SOURCE_ID,
} from '@test/support/testStore';
import { playFilm, playKeptFile } from '../playback/session';
import { deleteSource } from '../sources/thunks';
import { selectDownloads, selectKeptFiles } from './selectors';
import { deleteLocalFile, requestDownload, shareLocalFile } from './thunks';

const LOCAL_PATH = 'Alien (1979).mp4';

async function createLibraryWithDownloads(paths = [ALIEN]) {
  const app = await createScannedLibrary(paths);
  for (const path of paths)
    await app.store.dispatch(requestDownload(`id1/${path}`));
  await runBackgroundWork();
  return { ...app, fileUri: app.downloadFiles.getFileUri(LOCAL_PATH) };
}

test('Play here uses the downloaded file', async () => {
  const { store, videoPlayer, fileUri } = await createLibraryWithDownloads();

  await store.dispatch(playFilm(ALIEN_ID));

  expect(videoPlayer.media.url).toBe(fileUri);
});

test('a download stays playable after its film leaves the server', async () => {
  const app = await createLibraryWithDownloads();
  await rescanLibrary(app, []);

  await app.store.dispatch(playFilm(ALIEN_ID));

  expect(app.videoPlayer.media).toMatchObject({
    url: app.fileUri,
    title: 'Alien',
  });
});

test('two films of the same name get two files', async () => {
  const { downloadFiles } = await createLibraryWithDownloads([
    ALIEN,
    `4K/${ALIEN}`,
  ]);

  expect(downloadFiles.listFileNames()).toEqual([
    'Alien (1979).mp4',
    'Alien (1979) 2.mp4',
  ]);
});

test('shares the file with its type', async () => {
  const { store, sharing, fileUri } = await createLibraryWithDownloads();

  await store.dispatch(shareLocalFile(LOCAL_PATH));

  expect(sharing.sharedItems).toEqual([{ fileUri, mimeType: 'video/mp4' }]);
});

test('deleting removes the file and its record', async () => {
  const { store, downloadFiles } = await createLibraryWithDownloads();

  store.dispatch(deleteLocalFile(LOCAL_PATH));

  expect(downloadFiles.listFileNames()).toEqual([]);
  expect(selectDownloads(store.getState())).toEqual([]);
});

test('a launch marks a download as failed if its file is missing', async () => {
  const firstLaunch = await createLibraryWithDownloads();
  firstLaunch.downloadFiles.deleteAllFiles();

  const { store } = await relaunchStore(firstLaunch);

  expect(selectDownloads(store.getState())).toMatchObject([
    { state: 'failed', error: 'The file is no longer on this device.' },
  ]);
});

describe('deleting the source', () => {
  test('removes the records and lists the kept file', async () => {
    const { store } = await createLibraryWithDownloads();

    await store.dispatch(deleteSource(SOURCE_ID, { deleteFiles: false }));

    expect(selectDownloads(store.getState())).toEqual([]);
    expect(selectKeptFiles(store.getState())).toEqual([
      { localPath: LOCAL_PATH, sizeBytes: 1_000_000_000 },
    ]);
  });

  test('leaves a kept file playable', async () => {
    const { store, videoPlayer, fileUri } = await createLibraryWithDownloads();
    await store.dispatch(deleteSource(SOURCE_ID, { deleteFiles: false }));

    await store.dispatch(playKeptFile(LOCAL_PATH));

    expect(videoPlayer.media).toMatchObject({
      url: fileUri,
      title: 'Alien (1979)',
    });
  });

  test('removes the files when the viewer confirms', async () => {
    const { store, downloadFiles } = await createLibraryWithDownloads();

    await store.dispatch(deleteSource(SOURCE_ID, { deleteFiles: true }));

    expect(downloadFiles.listFileNames()).toEqual([]);
  });

  test('cancels a running download and leaves no partial file', async () => {
    const { store, downloadFiles } = await createScannedLibrary([ALIEN]);
    downloadFiles.stepCount = 3;
    downloadFiles.setDelay(1000);
    await store.dispatch(requestDownload(ALIEN_ID));
    await jest.advanceTimersByTimeAsync(1500);

    await store.dispatch(deleteSource(SOURCE_ID, { deleteFiles: false }));
    await runBackgroundWork();

    expect(downloadFiles.listFileNames()).toEqual([]);
  });
});

test('a download follows its film to another directory', async () => {
  const app = await createLibraryWithDownloads();
  await rescanLibrary(app, [`Horror/${ALIEN}`]);

  await app.store.dispatch(playFilm(`id1/Horror/${ALIEN}`));

  expect(app.videoPlayer.media.url).toBe(app.fileUri);
});
