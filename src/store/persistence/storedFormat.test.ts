// Each sample is the storage of a release, by key, with its JSON values parsed.
// A sample never changes. A new format adds a sample and a migration.
import {
  ALIEN_ID,
  createTestFakes,
  getFilm,
  JAWS_ID,
} from '@test/support/testStore';
import { selectLastSeenAt, selectMediaFormat } from '../catalog/selectors';
import { selectCachedImage } from '../images/selectors';
import { openStore } from '../openStore';
import version1 from './samples/version1.json';

async function openSample(sample) {
  const fakes = createTestFakes();
  fakes.networkMonitor.setConnectionType('none');
  for (const [key, value] of Object.entries(sample)) {
    fakes.keyValueStorage.values.set(key, JSON.stringify(value));
  }
  fakes.downloadFiles.getFileSize = () => 1_000_000_000;
  fakes.googleCast.hangAfter(0);
  const store = await openStore(fakes);
  store.close();
  return { store, state: store.getState() };
}

describe('format version 1', () => {
  test('opens with every field of its user data', async () => {
    const { _persist, ...userData } = version1['persist:userData'];

    const { state } = await openSample(version1);

    expect(state).toMatchObject(userData);
  });

  test('opens with its films joined to their details and user data', async () => {
    const app = await openSample(version1);

    expect(
      [ALIEN_ID, JAWS_ID, 'id6/Moon.2009.mp4'].map(filmId =>
        getFilm(app, filmId),
      ),
    ).toMatchObject([
      {
        highlighted: true,
        watched: true,
        metadata: { plot: 'Test plot', runtimeMin: 117 },
      },
      { metadata: { matchState: 'manual', title: 'Dune' } },
      { positionSec: 600, metadata: { title: 'Moon' } },
    ]);
  });

  test('opens with its images, formats and scan times', async () => {
    const { state } = await openSample(version1);

    expect(
      selectCachedImage(state, 'http://192.168.1.20/artwork/alien-poster.jpg')
        .bytes,
    ).toBe(100_000);
    expect(selectMediaFormat(state, ALIEN_ID).audioCodec).toBe('AAC');
    expect(selectLastSeenAt(state, 'id6')).toBe(1_767_225_615_000);
  });
});
