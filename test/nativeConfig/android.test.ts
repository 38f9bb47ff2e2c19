import { XMLParser } from 'fast-xml-parser';
import { DOWNLOADS_DIRECTORY_NAME } from '@/platform/files/directoryNames';
import { generateNativeProject } from './generateNativeProject';

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  removeNSPrefix: true,
});
const BACKUP_RULES = {
  exclude: [
    { domain: 'file', path: DOWNLOADS_DIRECTORY_NAME },
    { domain: 'sharedpref', path: 'SecureStore.xml' },
  ],
};

let project;
let manifest;

beforeAll(async () => {
  project = await generateNativeProject('android');
  ({ manifest } = readXml('AndroidManifest.xml'));
});

afterAll(() => project.deleteProject());

function readXml(filePath) {
  return parser.parse(project.readFile(`app/src/main/${filePath}`), true);
}

/** `reference` has the form "@xml/name". */
function readResource(reference) {
  return readXml(`res/${reference.slice(1)}.xml`);
}

function findActivity(name) {
  return manifest.application.activity.find(activity =>
    activity.name.endsWith(name),
  );
}

test('sets the application id', () => {
  expect(project.readFile('app/build.gradle')).toContain(
    "applicationId 'app.reelbeam'",
  );
});

test('allows plain HTTP in the release manifest', () => {
  expect(manifest.application.usesCleartextTraffic).toBe('true');
});

test('removes the permissions that the app does not need', () => {
  expect(manifest['uses-permission']).toEqual([
    { name: 'android.permission.INTERNET' },
    { name: 'android.permission.READ_EXTERNAL_STORAGE', node: 'remove' },
    { name: 'android.permission.SYSTEM_ALERT_WINDOW', node: 'remove' },
    { name: 'android.permission.VIBRATE' },
    { name: 'android.permission.WRITE_EXTERNAL_STORAGE', node: 'remove' },
  ]);
});

test.each(['mailto', 'https'])('can query apps for %s links', scheme => {
  expect(manifest.queries.intent).toContainEqual(
    expect.objectContaining({
      action: { name: 'android.intent.action.VIEW' },
      data: { scheme },
    }),
  );
});

test('supports picture-in-picture', () => {
  expect(findActivity('.MainActivity').supportsPictureInPicture).toBe('true');
});

test('allows every orientation', () => {
  expect(findActivity('.MainActivity').screenOrientation).toBe('unspecified');
});

test('pins the Google Cast framework', () => {
  expect(project.readFile('build.gradle')).toContain(
    'castFrameworkVersion = "22.0.0"',
  );
});

test('declares the activity that the Google Cast notification opens', () => {
  expect(findActivity('.RNGCExpandedControllerActivity')).toBeDefined();
});

test('raises the AsyncStorage limit', () => {
  expect(project.readFile('gradle.properties')).toContain(
    'AsyncStorage_db_size_in_MB=256',
  );
});

test('keeps downloads and secrets out of backups up to Android 11', () => {
  expect(readResource(manifest.application.fullBackupContent)).toEqual({
    'full-backup-content': BACKUP_RULES,
  });
});

test('keeps downloads and secrets out of backups from Android 12', () => {
  expect(readResource(manifest.application.dataExtractionRules)).toEqual({
    'data-extraction-rules': {
      'cloud-backup': BACKUP_RULES,
      'device-transfer': BACKUP_RULES,
    },
  });
});

test('lets react-native-share read the cache and the downloads', () => {
  expect(readResource('@xml/share_download_paths').paths).toEqual({
    'cache-path': { name: 'cache', path: '/' },
    'files-path': { name: 'downloads', path: `${DOWNLOADS_DIRECTORY_NAME}/` },
  });
});

test.each([
  'mipmap-xxxhdpi/ic_launcher.webp',
  'mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  'drawable-xxxhdpi/splashscreen_logo.png',
])('generates %s', filePath => {
  expect(project.hasFile(`app/src/main/res/${filePath}`)).toBe(true);
});

test.each(['activityBackground', 'splashscreen_background'])(
  'sets %s to black',
  name => {
    const { color: colors } = readResource('@values/colors').resources;

    expect(colors).toContainEqual({ name, '#text': '#000000' });
  },
);
