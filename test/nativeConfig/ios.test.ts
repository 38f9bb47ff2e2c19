import plist from '@expo/plist';
import { DOWNLOADS_DIRECTORY_NAME } from '@/platform/files/directoryNames';
import {
  generateNativeProject,
  introspectConfig,
} from './generateNativeProject';

let project;
let infoPlist;

beforeAll(async () => {
  project = await generateNativeProject('ios');
  infoPlist = plist.parse(project.readFile('Reelbeam/Info.plist'));
});

afterAll(() => project.deleteProject());

test('sets the bundle identifier', () => {
  expect(project.readFile('Reelbeam.xcodeproj/project.pbxproj')).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.reelbeam"?;/,
  );
});

test('allows plain HTTP to any host, with no key that would override it', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: true,
  });
});

test('has usage texts for only the permissions that the app needs', () => {
  const usageTexts = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(usageTexts)).toEqual({
    NSLocalNetworkUsageDescription: expect.stringContaining('your NAS'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('Save Video'),
  });
});

test('can query the mail app and VLC', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual([
    'mailto',
    'vlc-x-callback',
  ]);
});

test('declares no entitlement by default', () => {
  const entitlements = project.readFile('Reelbeam/Reelbeam.entitlements');

  expect(plist.parse(entitlements)).toEqual({});
});

test('declares the multicast entitlement with REELBEAM_IOS_MULTICAST=1', async () => {
  const { ios } = await introspectConfig({ REELBEAM_IOS_MULTICAST: '1' });

  expect(ios.entitlements).toEqual({
    'com.apple.developer.networking.multicast': true,
  });
});

test('can discover the default Google Cast receiver', () => {
  expect(infoPlist.NSBonjourServices).toEqual(
    expect.arrayContaining(['_googlecast._tcp', '_CC1AD845._googlecast._tcp']),
  );
});

test('does not start Google Cast discovery at launch', () => {
  expect(project.readFile('Reelbeam/AppDelegate.swift')).toContain(
    'options.disableDiscoveryAutostart = true',
  );
});

test('pins the Google Cast framework', () => {
  const properties = JSON.parse(project.readFile('Podfile.properties.json'));

  expect(JSON.parse(properties['apple.extraPods'])).toEqual([
    { name: 'google-cast-sdk', version: '~> 4.8.3' },
  ]);
});

test('has the background mode of picture-in-picture and AirPlay', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('supports the iPad in every orientation', () => {
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

test('is dark, with a black root view', () => {
  expect(infoPlist).toMatchObject({
    UIUserInterfaceStyle: 'Dark',
    RCTRootViewBackgroundColor: 0xff000000,
  });
});

test('registers the icon font', () => {
  expect(infoPlist.UIAppFonts).toEqual(['MaterialDesignIcons.ttf']);
});

test('excludes the downloads directory from backups at launch', () => {
  const appDelegate = project.readFile('Reelbeam/AppDelegate.swift');

  expect(appDelegate).toContain(
    `appendingPathComponent("${DOWNLOADS_DIRECTORY_NAME}"`,
  );
  expect(appDelegate).toContain('isExcludedFromBackup = true');
});

test('includes the stored user data in backups', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test.each([
  'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'SplashScreenLogo.imageset/image@3x.png',
])('generates %s', filePath => {
  expect(project.hasFile(`Reelbeam/Images.xcassets/${filePath}`)).toBe(true);
});
