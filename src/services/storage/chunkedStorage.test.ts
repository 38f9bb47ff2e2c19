import { FakeStorage } from '@dev/fakes/fakeStorage';
import { createChunkedStorage } from './chunkedStorage';

const LONG_VALUE = '映'.repeat(1_000_000);

function createStorages() {
  const backend = new FakeStorage();
  return { backend, storage: createChunkedStorage(backend) };
}

test('reads back a value of several megabytes', async () => {
  const { backend, storage } = createStorages();

  await storage.setItem('key', LONG_VALUE);

  expect(await createChunkedStorage(backend).getItem('key')).toBe(LONG_VALUE);
});

test('stores no value above 1 MB', async () => {
  const { backend, storage } = createStorages();

  await storage.setItem('key', LONG_VALUE);

  const sizes = [...backend.values.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...sizes)).toBeLessThanOrEqual(1_000_000);
});

test('splits no surrogate pair', async () => {
  const { backend, storage } = createStorages();

  await storage.setItem('key', `a${'🎬'.repeat(400_000)}`);

  expect(
    [...backend.values.values()].every(value => value.isWellFormed()),
  ).toBe(true);
});

test('keeps the previous value when the app is killed between two chunks', async () => {
  const { backend, storage } = createStorages();
  await storage.setItem('key', LONG_VALUE);
  backend.hangAfter(3);

  void storage.setItem('key', 'x'.repeat(1_000_000));
  await new Promise(setImmediate);
  backend.clearFaults();

  expect(await createChunkedStorage(backend).getItem('key')).toBe(LONG_VALUE);
});

test('removes the chunks of a replaced value', async () => {
  const { backend, storage } = createStorages();
  await storage.setItem('key', LONG_VALUE);

  await storage.setItem('key', 'short');

  expect([...backend.values]).toEqual([['key', 'short']]);
});

test('rejects when a chunk is missing', async () => {
  const { backend, storage } = createStorages();
  await storage.setItem('key', LONG_VALUE);
  backend.values.delete('key#a1');

  await expect(storage.getItem('key')).rejects.toThrow(
    'Missing chunk: key=key',
  );
});
