import { File } from 'expo-file-system';
import { Linking, NativeModules } from 'react-native';
import { createCacheDirectory } from '@test/support/platform/fakeNativeFileSystem';

jest.mock(
  '../../node_modules/expo-file-system/src/ExpoFileSystem',
  () =>
    jest.requireActual('@test/support/platform/fakeNativeFileSystem')
      .fakeNativeFileSystem,
);

const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async () => ({ success: true })),
};

// The library looks up its native module when it is imported.
NativeModules.RNShare = nativeShare;
const { sharing } = jest.requireActual('./sharing');

test('opens a URL that an app handles', async () => {
  Linking.canOpenURL.mockResolvedValueOnce(true);
  Linking.openURL.mockResolvedValueOnce(true);

  await expect(sharing.openUrl('mailto:')).resolves.toBe(true);
});

test('resolves with false when no app handles the URL', async () => {
  Linking.canOpenURL.mockResolvedValueOnce(false);

  await expect(sharing.openUrl('mailto:')).resolves.toBe(false);
});

test('resolves with false when the app fails to open', async () => {
  Linking.canOpenURL.mockResolvedValueOnce(true);
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(sharing.openUrl('mailto:')).resolves.toBe(false);
});

test('resolves when the viewer dismisses the share sheet', async () => {
  nativeShare.open.mockResolvedValueOnce({ success: false });

  await expect(sharing.shareText('Films', 'Alien')).resolves.toBeUndefined();
});

test('shares a text file with its latest content', async () => {
  createCacheDirectory();

  await sharing.shareTextFile('Films.txt', 'Alien');
  await sharing.shareTextFile('Films.txt', 'Léon');

  // The library renames `url` to `urls` on iOS.
  const [{ url, urls = [url] }] = nativeShare.open.mock.lastCall;
  expect(new File(urls[0]).textSync()).toBe('Léon');
});
