import type { FakeContainer } from '../fakes/fakeDlnaClient';
import { pressButton } from './support/browserInput';
import type { RunningApp, Scenario } from './types';

const LONG_PATH = [
  'Video',
  'By Folder',
  'Family archive',
  'Holidays and birthdays',
];

function openDiscovery({ navigation }: RunningApp): void {
  navigation.navigate('DlnaDiscovery');
}

async function browseTo(app: RunningApp, titles: string[] = []): Promise<void> {
  openDiscovery(app);
  for (const title of ['DiskStation', ...titles]) await pressButton(title);
}

export const dlnaScenarios: Scenario[] = [
  {
    name: 'discovery-searching',
    prepare: fakes => fakes.dlnaClient.hangAfter(0),
    start: openDiscovery,
    expectedTexts: ['Searching your network…'],
  },
  {
    name: 'discovery-servers',
    start: openDiscovery,
    expectedTexts: ['2 servers found', 'DiskStation', '192.168.1.42'],
    isMainScreen: true,
  },
  {
    name: 'discovery-none',
    prepare({ dlnaClient }) {
      dlnaClient.servers = [];
      dlnaClient.searchDurationMs = 0;
    },
    start: openDiscovery,
    expectedTexts: ['No servers found', 'Search again'],
  },
  {
    name: 'discovery-permission-denied',
    prepare: fakes => fakes.dlnaClient.setFailure({ kind: 'permissionDenied' }),
    start: openDiscovery,
    expectedTexts: ['Allow local network access', 'Open Settings'],
  },
  {
    name: 'discovery-no-wifi',
    prepare: fakes => fakes.networkMonitor.setConnectionType('cellular'),
    start: openDiscovery,
    expectedTexts: ['Connect to Wi-Fi'],
  },
  {
    name: 'discovery-enter-address',
    async start(app) {
      openDiscovery(app);
      await pressButton('Enter an address instead');
    },
    expectedTexts: ['Enter the server’s address'],
  },
  {
    name: 'browse-loading',
    prepare: fakes => fakes.dlnaClient.hangAfter(1),
    start: browseTo,
    expectedTexts: ['Loading the folder'],
  },
  {
    name: 'browse-listing',
    start: app => browseTo(app, ['Video', 'Films']),
    expectedTexts: ['Classics', 'Alien (1979).mp4', 'Pin this folder'],
    isMainScreen: true,
  },
  {
    name: 'browse-long-breadcrumb',
    prepare({ dlnaClient }) {
      const items = [
        { fileName: 'Summer by the sea.mp4', sizeBytes: 8e8, runtimeMin: 24 },
      ];
      dlnaClient.setTree(
        LONG_PATH.reduceRight<FakeContainer>(
          (child, title) => ({ containers: { [title]: child } }),
          { items },
        ),
      );
    },
    start: app => browseTo(app, LONG_PATH),
    expectedTexts: ['Holidays and birthdays', 'Summer by the sea.mp4'],
  },
  {
    name: 'browse-empty',
    start: app => browseTo(app, ['Music']),
    expectedTexts: ['No .mp4, .m4v or .mkv files here.'],
  },
  {
    name: 'browse-error',
    async start(app) {
      await browseTo(app);
      app.fakes.dlnaClient.searchDurationMs = 0;
      await pressButton('Video');
      app.fakes.dlnaClient.setFailure({ kind: 'timeout' });
    },
    expectedTexts: ['The server took too long to answer.', 'Retry'],
  },
  {
    name: 'browse-offline',
    async start(app) {
      await browseTo(app, ['Video']);
      app.fakes.networkMonitor.setConnectionType('none');
    },
    expectedTexts: ['Offline – pin a folder to keep it available.'],
  },
  {
    name: 'library-unpinned',
    async start(app) {
      await browseTo(app);
      app.navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
    },
    expectedTexts: ['Pin a folder', 'Browse folders'],
  },
];
