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
  getFilm,
  JAWS,
  JAWS_ID,
} from '@test/support/testStore';
import { catalogChanged } from '../catalog/slice';
import { selectSpaceShortage } from './statusSlice';
import { requestDownload } from './thunks';

describe('the space check', () => {
  test.each([
    [1_100_000_000, ['done']],
    [1_099_999_999, []],
  ])(
    'with %d free bytes, a 1 GB film gives the records %j',
    async (freeBytes, expected) => {
      const app = await createScannedLibrary([ALIEN]);
      app.downloadFiles.capacityBytes = freeBytes;

      await app.store.dispatch(requestDownload(ALIEN_ID));
      await drainQueue();

      expect(getStates(app)).toEqual(expected);
    },
  );

  test('counts the downloads that are already queued', async () => {
    const { store, downloadFiles } = await createScannedLibrary([ALIEN, JAWS]);
    downloadFiles.capacityBytes = 2_000_000_000;
    downloadFiles.hangAfter(0);

    await store.dispatch(requestDownload(ALIEN_ID));
    await store.dispatch(requestDownload(JAWS_ID));

    expect(selectSpaceShortage(store.getState())).toEqual({
      requiredBytes: 1_100_000_000,
      availableBytes: 1_000_000_000,
    });
  });

  test('asks the server for a size that the listing did not give', async () => {
    const app = await createScannedLibrary([ALIEN]);
    const filmWithoutSize = { ...getFilm(app), sizeBytes: undefined };
    app.store.dispatch(
      catalogChanged({ films: [[ALIEN_ID, filmWithoutSize]] }),
    );
    app.mediaFileClient.sizeBytes = 70_000_000_000;

    await app.store.dispatch(requestDownload(ALIEN_ID));

    expect(selectSpaceShortage(app.store.getState()).requiredBytes).toBe(
      70_100_000_000,
    );
  });

  test('is repeated when a queued download starts', async () => {
    const app = await startTwoDownloads();

    app.downloadFiles.capacityBytes = 1_500_000_000;
    await drainQueue();

    expect(getDownload(app, JAWS_ID).error).toBe(
      'There isn’t enough space on this device.',
    );
  });
});
