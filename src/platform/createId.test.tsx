import { createId } from './createId';

jest.mock('expo-crypto', () => ({
  getRandomBytes: byteCount => new Uint8Array(byteCount).fill(0xaa),
}));

test('makes a UUID from the random bytes of expo-crypto', () => {
  expect(createId()).toBe('aaaaaaaa-aaaa-4aaa-aaaa-aaaaaaaaaaaa');
});
