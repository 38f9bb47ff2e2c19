import { NativeModules } from 'react-native';

const STORED_VALUES = { a: '1', b: '2' };

const nativeStorage = {
  multiGet: jest.fn((keys, callback) => {
    if (keys.includes('oversized')) {
      callback([{ message: 'Row too big to fit into CursorWindow' }]);
    } else {
      const entries = keys.map(key => [key, STORED_VALUES[key] ?? null]);
      callback(null, entries);
    }
  }),
};

// The library looks up its native module when it is imported.
NativeModules.RNCAsyncStorage = nativeStorage;
const { keyValueStorage } = jest.requireActual('./keyValueStorage');

beforeEach(() => jest.clearAllMocks());

test('reads concurrent keys in one native call', async () => {
  const values = await Promise.all(
    ['a', 'b', 'missing'].map(key => keyValueStorage.getItem(key)),
  );

  expect(values).toEqual(['1', '2', null]);
  expect(nativeStorage.multiGet).toHaveBeenCalledTimes(1);
});

test('fails only the read of an unreadable value', async () => {
  const results = await Promise.allSettled([
    keyValueStorage.getItem('a'),
    keyValueStorage.getItem('oversized'),
  ]);

  expect(results).toMatchObject([{ value: '1' }, { status: 'rejected' }]);
});
