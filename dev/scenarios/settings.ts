import { DEMO_API_KEY } from '../fakes/fakeMovieDb';
import { pressButton, typeText } from './support/browserInput';
import {
  loadDemoLibrary,
  openTab,
  removeBundledKey,
} from './support/demoLibrary';
import type { RunningApp, Scenario } from './types';

async function openSettings(app: RunningApp, rowTitle?: string): Promise<void> {
  await loadDemoLibrary(app);
  openTab(app, 'Settings');
  if (rowTitle) await pressButton(rowTitle);
}

async function enterApiKey(
  { navigation }: RunningApp,
  apiKey: string,
): Promise<void> {
  navigation.navigate('ApiKey');
  await typeText('API key or read access token', apiKey);
  await pressButton('Check and save');
}

export const settingsScenarios: Scenario[] = [
  {
    name: 'settings-list',
    start: openSettings,
    expectedTexts: ['Metadata language', 'Image cache limit', '500 MB'],
    isMainScreen: true,
  },
  {
    name: 'settings-language',
    start: app => openSettings(app, 'Metadata language'),
    expectedTexts: ['Deutsch', 'Français'],
  },
  {
    name: 'settings-key-entry',
    prepare: removeBundledKey,
    start: ({ navigation }) => navigation.navigate('ApiKey'),
    expectedTexts: ['Get a key from TMDB'],
  },
  {
    name: 'settings-key-valid',
    prepare: removeBundledKey,
    start: app => enterApiKey(app, DEMO_API_KEY),
    expectedTexts: ['Connected', 'Using your own key'],
  },
  {
    name: 'settings-key-rejected',
    prepare: removeBundledKey,
    start: app => enterApiKey(app, 'not-the-right-key'),
    expectedTexts: ['TMDB doesn’t accept this key.'],
  },
  {
    name: 'settings-cache-limit',
    start: app => openSettings(app, 'Image cache limit'),
    expectedTexts: ['100 MB', '5 GB'],
  },
  {
    name: 'settings-clear-cache',
    start: app => openSettings(app, 'Clear metadata and image cache'),
    expectedTexts: ['of covers and details?', 'Clear cache'],
  },
  {
    name: 'settings-about',
    start: ({ navigation }) => navigation.navigate('About'),
    expectedTexts: ['TMDB logo', 'is not endorsed, certified'],
  },
];
