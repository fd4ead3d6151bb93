import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PUSH_CHANNELS } from '@ride/common/notifications.js';

const STORE_BUILD = {
  API_URL: 'https://rides.example.com',
  IOS_BUNDLE_ID: 'com.example.rides',
  ANDROID_PACKAGE: 'com.example.android',
  BUILD_NUMBER: '7',
};

/** Runs every config plugin as `expo prebuild` does, but in memory. */
const introspect = (settings) =>
  spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'],
    {
      cwd: __dirname,
      encoding: 'utf8',
      env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    },
  );

let config, ios, manifest;

beforeAll(() => {
  config = JSON.parse(introspect(STORE_BUILD).stdout);
  ({ ios } = config._internal.modResults);
  ({ manifest } = config._internal.modResults.android.manifest);
});

test('ids and build numbers come from the settings', () => {
  expect(config.ios.bundleIdentifier).toBe('com.example.rides');
  expect(config.android).toMatchObject({ package: 'com.example.android', versionCode: 7 });
  expect(ios.infoPlist).toMatchObject({
    CFBundleVersion: '7',
    CFBundleShortVersionString: require('../package.json').version,
    UILaunchStoryboardName: 'SplashScreen',
  });
});

test('iOS starts through the scene life cycle', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
    expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }),
  ]);
});

test('a ride request may be time-sensitive, and the sound that its push names is in the app', () => {
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  const [, { sounds }] = config.plugins.find((plugin) => plugin?.[0] === 'expo-notifications');
  expect(sounds).toEqual([`./assets/${PUSH_CHANNELS.request.sound}`]);
  const wav = readFileSync(path.join(__dirname, sounds[0]));
  const seconds = wav.readUInt32LE(40) / wav.readUInt32LE(28);
  // iOS will not play one of 30 seconds or more.
  expect(Math.floor(seconds)).toBe(29);
});

test('iOS has our own sentence for each permission that its libraries can ask for', () => {
  const sentences = Object.entries(ios.infoPlist).filter(([key]) => /UsageDescription$/.test(key));
  expect(Object.fromEntries(sentences)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('documents'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('documents'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('pickup'),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('driver'),
    NSMotionUsageDescription: expect.stringContaining('never uses'),
    NSMicrophoneUsageDescription: expect.stringContaining('never uses'),
  });
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
});

test('Android asks only for what the app uses, with no backups and no plain HTTP', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  const [{ $: application }] = manifest.application;
  expect(application['android:allowBackup']).toBe('false');
  expect(application['android:usesCleartextTraffic']).toBeUndefined();
});

test('an invite opens the app by its scheme and by the server’s address', () => {
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('verifiedride');
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:rides.example.com',
  ]);
  const filters = manifest.application[0].activity[0]['intent-filter'];
  expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $))).toEqual([
    { 'android:scheme': 'verifiedride' },
    {
      'android:scheme': 'https',
      'android:host': 'rides.example.com',
      'android:pathPrefix': '/join/',
    },
  ]);
});

test('a malformed setting stops the build and is named', () => {
  const { status, stderr } = introspect({ API_URL: 'rides.example.com' });
  expect(status).not.toBe(0);
  expect(stderr).toContain('API_URL must look like https://');
});
