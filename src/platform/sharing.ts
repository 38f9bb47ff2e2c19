import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { canOpenURL, openSettings, openURL } from 'expo-linking';
import Share, { type ShareOptions } from 'react-native-share';
import type { Sharing } from '@/services/device/types';

export const sharing: Sharing = {
  async copyToClipboard(text) {
    await setStringAsync(text);
  },
  async openUrl(url) {
    try {
      return (await canOpenURL(url)) && (await openURL(url));
    } catch {
      // Both functions can also report a missing app by rejecting.
      return false;
    }
  },
  openAppSettings: openSettings,
  shareText: (subject, text) => openShareSheet({ subject, message: text }),
  async shareTextFile(fileName, text) {
    // The receiving app may read the file after the sheet has closed, so it stays in the cache.
    const file = new File(Paths.cache.uri + encodeURIComponent(fileName));
    file.write(text);
    await openShareSheet({ url: file.uri, type: 'text/plain' });
  },
  shareFile: (fileUri, mimeType) =>
    openShareSheet({ url: fileUri, type: mimeType }),
};

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}
