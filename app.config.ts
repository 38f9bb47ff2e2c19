import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.reelbeam';
const BACKGROUND_COLOR = '#000000';
/** A film and its metadata take about 2 kB, so this holds 50,000 films twice over. */
const ASYNC_STORAGE_SIZE_MB = 256;

// SSDP discovery on iOS needs an entitlement that Apple grants on request.
// Code signing fails for a team that declares it without the grant.
const hasMulticastEntitlement = process.env.REELBEAM_IOS_MULTICAST === '1';

const config: ExpoConfig = {
  name: 'Reelbeam',
  slug: 'reelbeam',
  scheme: 'reelbeam',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  // src/platform/screenControl.ts keeps a phone in portrait outside the player.
  orientation: 'default',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: hasMulticastEntitlement
      ? { 'com.apple.developer.networking.multicast': true }
      : {},
    infoPlist: {
      // iOS ignores this key next to NSAllowsLocalNetworking, which does not cover names such as nas.lan.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription:
        'Reelbeam uses your home network to find and play the films on your NAS and to cast them to your TV.',
      // iOS terminates an app without this text when the share sheet saves a video.
      NSPhotoLibraryAddUsageDescription:
        'Reelbeam adds a film to Photos when you share it and choose Save Video.',
      LSApplicationQueriesSchemes: ['mailto', 'vlc-x-callback'],
      // Sources, highlights and watch progress return with a restored backup.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@react-native-vector-icons/material-design-icons',
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: true,
          manifestQueries: {
            intent: [{ action: 'VIEW', data: { scheme: 'mailto' } }],
          },
        },
        // react-native-google-cast accepts any version of this pod.
        ios: { extraPods: [{ name: 'google-cast-sdk', version: '~> 4.8.3' }] },
      },
    ],
    [
      'expo-secure-store',
      { configureAndroidBackup: false, faceIDPermission: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    ['expo-video', { supportsPictureInPicture: true }],
    [
      'react-native-google-cast',
      {
        androidPlayServicesCastFrameworkVersion: '22.0.0',
        // The library's Android notification opens this activity, declared or not.
        expandedController: true,
        // The app starts discovery itself, so the local network prompt does not come at launch.
        iosDisableDiscoveryAutostart: true,
        iosStartDiscoveryAfterFirstTapOnCastButton: false,
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMb: ASYNC_STORAGE_SIZE_MB }],
    ['./plugins/withDownloadsDirectory', { directoryName: 'downloads' }],
  ],
};

export default config;
