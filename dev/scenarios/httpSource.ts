import { DEMO_CREDENTIALS } from '../demo/demoAddress';
import { createDemoFiles } from '../fakes/demoData';
import { pressButton, typeText } from './support/browserInput';
import type { RunningApp, Scenario } from './types';

/** Each scenario that tests this address makes the fake HTTP client answer for it. */
const SAMPLE_URL = 'http://192.168.1.20/films/';

async function fillForm(
  { navigation }: RunningApp,
  address: string,
): Promise<void> {
  navigation.navigate('AddHttpSource');
  await typeText('Folder address', address);
  await typeText('Name', 'Living room NAS');
}

async function testSampleUrl(app: RunningApp): Promise<void> {
  await fillForm(app, SAMPLE_URL);
  await pressButton('Test');
}

export const httpSourceScenarios: Scenario[] = [
  {
    name: 'add-http-empty',
    start: ({ navigation }) => navigation.navigate('AddHttpSource'),
    expectedTexts: ['Folder address', 'Include subfolders', 'Test', 'Save'],
  },
  {
    name: 'add-http-invalid',
    async start(app) {
      await fillForm(app, 'smb://nas/films');
      await pressButton('Save');
    },
    expectedTexts: ['The address must start with http:// or https://.'],
  },
  {
    name: 'add-http-testing',
    prepare: fakes => fakes.httpClient.hangAfter(0),
    start: testSampleUrl,
    expectedTexts: ['Reading the folder…'],
  },
  {
    name: 'add-http-found',
    prepare: fakes =>
      fakes.httpClient.setDirectory(SAMPLE_URL, createDemoFiles()),
    start: testSampleUrl,
    expectedTexts: ['Found 28 films'],
    isMainScreen: true,
  },
  {
    name: 'add-http-no-films',
    prepare: fakes => fakes.httpClient.setDirectory(SAMPLE_URL, {}),
    start: testSampleUrl,
    expectedTexts: ['No .mp4, .m4v or .mkv files here.'],
  },
  {
    name: 'add-http-login',
    prepare: fakes =>
      fakes.httpClient.setDirectory(
        SAMPLE_URL,
        createDemoFiles(),
        DEMO_CREDENTIALS,
      ),
    start: testSampleUrl,
    expectedTexts: ['This folder needs a login', 'User name', 'Password'],
  },
  {
    name: 'add-http-failure',
    prepare: fakes => fakes.httpClient.setFailure({ kind: 'unreachable' }),
    start: testSampleUrl,
    expectedTexts: ['The server can’t be reached.'],
  },
  {
    name: 'add-http-discard',
    async start(app) {
      await fillForm(app, app.fakes.origin);
      await pressButton('Back');
    },
    expectedTexts: ['Discard changes?'],
  },
];
