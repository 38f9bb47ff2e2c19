import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Reelbeam',
  slug: 'reelbeam',
  scheme: 'reelbeam',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  ios: {
    bundleIdentifier: 'app.reelbeam',
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription:
        'Reelbeam uses your home network to find and play the films on your NAS and to cast them to your TV.',
    },
  },
  android: { package: 'app.reelbeam' },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['react-native-google-cast', { expandedController: true }],
  ],
};

export default config;
