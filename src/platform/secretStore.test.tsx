import { setItemAsync } from 'expo-secure-store';
import { secretStore } from './secretStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

test('stores a secret so that it is readable while the phone is locked', async () => {
  await secretStore.setItem('apiKey', 'abc');

  expect(setItemAsync).toHaveBeenCalledWith('apiKey', 'abc', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
