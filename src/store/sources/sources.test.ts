import {
  ALIEN,
  ALIEN_ID,
  createPinnedLibrary,
  createScannedLibrary,
  createSourceInput,
  getFileNames,
  getFilm,
  JAWS,
  relaunchStore,
  runBackgroundWork,
  SOURCE_ID,
} from '@test/support/testStore';
import { requestDownload } from '../downloads/thunks';
import { toggleHighlight } from '../filmUserData/thunks';
import { emailFilmList } from '../library/thunks';
import { playFilm } from '../playback/session';
import { selectSession } from '../playback/slice';
import { copyStreamUrl } from '../stream/copyStreamUrl';
import { authorizeUrl } from './credentials';
import { selectSources } from './slice';
import {
  changeDlnaServer,
  deleteSource,
  saveDlnaSource,
  saveHttpSource,
} from './thunks';

const OTHER_URL = 'http://192.168.1.77/share/';

async function saveOtherAddress(app, files, editedSourceId) {
  app.httpClient.setDirectory(OTHER_URL, files);
  await app.store.dispatch(
    saveHttpSource(createSourceInput({ baseUrl: OTHER_URL }), editedSourceId),
  );
  await runBackgroundWork();
}

test('adding an HTTP address twice opens the existing source', async () => {
  const app = await createScannedLibrary([ALIEN]);
  await saveOtherAddress(app, { [JAWS]: 1 });

  await app.store.dispatch(
    saveHttpSource(createSourceInput({ name: 'Again' })),
  );

  expect(selectSources(app.store.getState())).toHaveLength(2);
  expect(getFileNames(app)).toEqual([ALIEN]);
});

test('adding a DLNA server twice keeps its source and pin', async () => {
  const { store, dlnaClient } = await createPinnedLibrary([ALIEN]);

  store.dispatch(saveDlnaSource(dlnaClient.servers[0]));

  expect(selectSources(store.getState())).toMatchObject([
    { pinnedPath: '/Films' },
  ]);
});

test('a DLNA source cannot take the server of another', async () => {
  const { store, dlnaClient } = await createPinnedLibrary([ALIEN]);
  store.dispatch(saveDlnaSource(dlnaClient.servers[1]));

  await store.dispatch(changeDlnaServer(SOURCE_ID, dlnaClient.servers[1]));

  expect(selectSources(store.getState())).toMatchObject([
    { host: '192.168.1.20' },
    { host: '192.168.1.42' },
  ]);
});

test('a relaunch opens the source that was open last', async () => {
  const app = await createScannedLibrary([ALIEN]);
  await saveOtherAddress(app, { [JAWS]: 1 });

  expect(getFileNames(await relaunchStore(app))).toEqual([JAWS]);
});

test.each([ALIEN, `films/${ALIEN}`])(
  'editing the address keeps the highlight of %s',
  async path => {
    const app = await createScannedLibrary({ [ALIEN]: 1 });
    app.store.dispatch(toggleHighlight(ALIEN_ID));

    await saveOtherAddress(app, { [path]: 1 }, SOURCE_ID);

    expect(getFilm(app, `id1/${path}`)).toMatchObject({
      highlighted: true,
      streamUrl: OTHER_URL + path,
    });
  },
);

test('deleting a source removes its films and user data from storage', async () => {
  const app = await createScannedLibrary([ALIEN]);
  app.store.dispatch(toggleHighlight(ALIEN_ID));

  await app.store.dispatch(deleteSource(SOURCE_ID, { deleteFiles: false }));
  await runBackgroundWork();

  expect(JSON.stringify([...app.keyValueStorage.values])).not.toContain(
    'Alien',
  );
});

test('deleting a source leaves the films of another', async () => {
  const app = await createScannedLibrary([ALIEN]);
  await saveOtherAddress(app, { [JAWS]: 1 });
  app.networkMonitor.setConnectionType('none');

  await app.store.dispatch(deleteSource(SOURCE_ID, { deleteFiles: false }));

  expect(getFileNames(app)).toEqual([JAWS]);
});

describe('the credentials of a source', () => {
  const credentials = { username: 'demo', password: 'pässword' };
  const headers = { Authorization: 'Basic ZGVtbzpww6Rzc3dvcmQ=' };

  function createProtectedLibrary() {
    return createScannedLibrary(
      { [ALIEN]: 1, 'poster.jpg': 1 },
      { credentials },
    );
  }

  test('go with its artwork, playback and downloads', async () => {
    const app = await createProtectedLibrary();

    await app.store.dispatch(playFilm(ALIEN_ID));
    await app.store.dispatch(requestDownload(ALIEN_ID));
    await runBackgroundWork();

    const requests = [
      ...app.imageFiles.requests,
      app.videoPlayer.media,
      ...app.downloadFiles.requests,
    ];
    expect(requests).toMatchObject([{ headers }, { headers }, { headers }]);
  });

  test.each([
    'https://image.tmdb.org/t/p/w342/a.jpg',
    'http://192.168.1.20:8080/films/a.jpg',
    'http://192.168.1.200/films/a.jpg',
    'https://192.168.1.20/films/a.jpg',
  ])('do not go to %s', async url => {
    const { store } = await createProtectedLibrary();

    expect(await store.dispatch(authorizeUrl(url))).toEqual({
      url,
      headers: {},
    });
  });

  test('appear in no state, stored value, copied URL or email', async () => {
    const { store, keyValueStorage, sharing } = await createProtectedLibrary();

    await store.dispatch(playFilm(ALIEN_ID));
    await store.dispatch(copyStreamUrl(ALIEN_ID));
    await store.dispatch(emailFilmList());

    const everything = JSON.stringify([
      store.getState(),
      ...keyValueStorage.values,
      sharing,
    ]);
    expect(everything).not.toMatch(/ssword|ZGVtbzpw/);
  });

  test('make a cast fail with the reason', async () => {
    const { store, googleCast } = await createProtectedLibrary();

    await store.dispatch(playFilm(ALIEN_ID, { device: googleCast.devices[0] }));

    expect(selectSession(store.getState()).failure).toEqual({
      kind: 'receiverCannotAuthenticate',
    });
  });

  test('are not sent over mobile data by an automatic rescan', async () => {
    const { networkMonitor, httpClient } = await createProtectedLibrary();
    httpClient.requests.length = 0;

    networkMonitor.setConnectionType('cellular');
    await runBackgroundWork();

    expect(httpClient.requests).toEqual([]);
  });

  test('are deleted with it', async () => {
    const { store, secretStore } = await createProtectedLibrary();

    await store.dispatch(deleteSource(SOURCE_ID, { deleteFiles: false }));

    expect(secretStore.values.size).toBe(0);
  });
});
