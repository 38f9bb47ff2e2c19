import {
  ALIEN,
  createScannedLibrary,
  createTestFakes,
  getFilm,
  runBackgroundWork,
} from '@test/support/testStore';
import { removeApiKey, saveApiKey } from './apiKey';
import { selectApiKeyStatus } from './slice';

function createLibraryWithoutKey() {
  const fakes = createTestFakes();
  fakes.environment.bundledApiKey = undefined;
  return createScannedLibrary([ALIEN], { fakes });
}

test('makes no lookup without a key', async () => {
  const { movieDb } = await createLibraryWithoutKey();

  expect(movieDb.calls).toEqual([]);
});

test('starts the lookups once a key is saved, ignoring white space in it', async () => {
  const app = await createLibraryWithoutKey();

  await app.store.dispatch(saveApiKey(' demo-\nkey '));
  await runBackgroundWork();

  expect(getFilm(app).metadata.matchState).toBe('matched');
});

test('keeps the key in the secret store only', async () => {
  const { store, secretStore, keyValueStorage } =
    await createLibraryWithoutKey();

  await store.dispatch(saveApiKey('demo-key'));
  await runBackgroundWork();

  expect([...secretStore.values.values()]).toEqual(['demo-key']);
  expect(
    JSON.stringify([store.getState(), ...keyValueStorage.values]),
  ).not.toContain('demo-key');
});

test('does not store a key that the database rejects', async () => {
  const { store, secretStore } = await createLibraryWithoutKey();

  await expect(store.dispatch(saveApiKey('wrong'))).rejects.toHaveProperty(
    'failure.kind',
    'unauthorized',
  );

  expect(secretStore.values.size).toBe(0);
});

test('reports a missing key once the stored one is removed', async () => {
  const { store } = await createLibraryWithoutKey();
  await store.dispatch(saveApiKey('demo-key'));

  await store.dispatch(removeApiKey());

  expect(selectApiKeyStatus(store.getState())).toBe('missing');
});

test('recovers from a failed read of the secret store', async () => {
  const fakes = createTestFakes();
  fakes.secretStore.setFailure({ kind: 'unexpected' }, 1);

  const app = await createScannedLibrary([ALIEN], { fakes });

  expect(getFilm(app).metadata.matchState).toBe('matched');
});
