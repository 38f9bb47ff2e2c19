import { createFakeServer } from '@dev/fakes/fakeDlnaClient';
import {
  ALIEN,
  ALIEN_ID,
  createDlnaItems,
  createPinnedLibrary,
  getFileNames,
  getFilm,
  getSnackbarText,
  JAWS,
  MOON,
  MOON_ID,
  relaunchStore,
  rescanLibrary,
  runBackgroundWork,
  SOURCE_ID,
} from '@test/support/testStore';
import { browseContainer, openBrowsedFiles } from '../browse/thunks';
import { requestDownload } from '../downloads/thunks';
import { toggleHighlight } from '../filmUserData/thunks';
import { playFilm } from '../playback/session';
import { selectSource } from '../sources/slice';
import { pinContainer } from '../sources/thunks';
import { copyStreamUrl } from '../stream/copyStreamUrl';

/** "Anime" takes the id of "Films", and its film takes the URL of Alien. */
function rebuildDatabase({ dlnaClient }, fileNames = [ALIEN]) {
  dlnaClient.setTree({
    containers: {
      Anime: createDlnaItems([MOON]),
      Films: createDlnaItems(fileNames),
    },
  });
}

async function openContainer({ store }, containerId) {
  const { files } = await store.dispatch(
    browseContainer(SOURCE_ID, containerId),
  );
  const filmIds = store.dispatch(openBrowsedFiles(SOURCE_ID, files));
  await runBackgroundWork();
  return filmIds;
}

describe('after the server has rebuilt its database', () => {
  test('a rescan lists the pinned container, not the one that took its id', async () => {
    const app = await createPinnedLibrary([ALIEN]);
    rebuildDatabase(app);

    await rescanLibrary(app);

    expect(getFileNames(app)).toEqual([ALIEN]);
  });

  test('a film plays from its new URL without a rescan', async () => {
    const app = await createPinnedLibrary([ALIEN]);
    rebuildDatabase(app);

    await app.store.dispatch(playFilm(ALIEN_ID));

    expect(app.videoPlayer.media.url).toBe('http://192.168.1.20/media/2.mp4');
  });

  test('a film downloads from its new URL without a rescan', async () => {
    const app = await createPinnedLibrary([ALIEN]);
    rebuildDatabase(app);

    await app.store.dispatch(requestDownload(ALIEN_ID));
    await runBackgroundWork();

    expect(app.downloadFiles.requests).toMatchObject([
      { url: 'http://192.168.1.20/media/2.mp4' },
    ]);
  });

  test('a download and playback that start together both find the film', async () => {
    const app = await createPinnedLibrary([ALIEN]);
    rebuildDatabase(app);
    app.dlnaClient.setDelay(100);

    await app.store.dispatch(requestDownload(ALIEN_ID));
    void app.store.dispatch(playFilm(ALIEN_ID));
    await runBackgroundWork();

    expect([
      app.store.getState().downloads[0].state,
      app.videoPlayer.state,
    ]).toEqual(['done', 'playing']);
  });

  test('the old URL of a removed film is not copied', async () => {
    const app = await createPinnedLibrary([ALIEN]);
    rebuildDatabase(app, [JAWS]);

    await app.store.dispatch(copyStreamUrl(ALIEN_ID));

    expect(app.sharing.clipboardText).toBe('');
    expect(getSnackbarText(app)).toBe('This film is no longer on the server.');
  });
});

test('follows the server to a new address and keeps the highlights', async () => {
  const app = await createPinnedLibrary([ALIEN]);
  app.store.dispatch(toggleHighlight(ALIEN_ID));
  app.dlnaClient.servers = [createFakeServer('DiskStation', '192.168.1.77')];

  await rescanLibrary(app);

  expect(selectSource(app.store.getState(), SOURCE_ID).host).toBe(
    '192.168.1.77',
  );
  expect(getFilm(app).highlighted).toBe(true);
});

test('keeps the cached films when a browse times out', async () => {
  const app = await createPinnedLibrary([ALIEN]);
  app.dlnaClient.setFailure({ kind: 'timeout' });

  await rescanLibrary(app);

  expect(getFileNames(app)).toEqual([ALIEN]);
});

test('lists the new container when the pin changes', async () => {
  const app = await createPinnedLibrary([ALIEN]);
  rebuildDatabase(app);

  app.store.dispatch(pinContainer(SOURCE_ID, '1', ['Anime']));
  await runBackgroundWork();

  expect(getFileNames(app)).toEqual([MOON]);
});

test('reads a slash in an item title as part of the title', async () => {
  const app = await createPinnedLibrary(['Face/Off (1997).mp4']);

  expect(getFilm(app, 'id1/Face/Off (1997).mp4').parsedTitle).toBe('Face Off');
});

describe('a video opened from Browse', () => {
  test('gets its details without entering the Library', async () => {
    const app = await createPinnedLibrary([ALIEN]);
    rebuildDatabase(app);

    await openContainer(app, '1');

    expect(getFilm(app, MOON_ID).metadata.runtimeMin).toBe(97);
    expect(getFileNames(app)).toEqual([ALIEN]);
  });

  test('is not stored', async () => {
    const app = await createPinnedLibrary([ALIEN]);
    rebuildDatabase(app);
    await openContainer(app, '1');

    expect(getFilm(await relaunchStore(app), MOON_ID)).toBeUndefined();
  });

  test('is not mistaken for a pinned film of the same title', async () => {
    const app = await createPinnedLibrary([ALIEN]);
    const otherCut = { items: [{ fileName: ALIEN, sizeBytes: 42 }] };
    app.dlnaClient.setTree({
      containers: { Films: createDlnaItems([ALIEN]), Cuts: otherCut },
    });

    const [filmId] = await openContainer(app, '2');

    expect(getFilm(app, filmId).sizeBytes).toBe(42);
  });
});
