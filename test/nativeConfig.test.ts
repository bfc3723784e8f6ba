import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { LANGUAGES } from '@/lib/languages';

const appConfig = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { infoPlist, entitlements } = appConfig._internal.modResults.ios;
const { manifest } = appConfig._internal.modResults.android.manifest;
const usageKeys = Object.keys(infoPlist)
  .filter((key) => key.includes('UsageDescription'))
  .sort();

function loadLocale(language) {
  return JSON.parse(readFileSync(appConfig.locales[language], 'utf8'));
}

function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('Android declares only the permissions that a feature uses', () => {
  expect(listPermissions({ isBlocked: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('Android blocks the unused permissions that libraries add', () => {
  expect(listPermissions({ isBlocked: true })).toEqual([
    'ACTIVITY_RECOGNITION',
    'READ_CALENDAR',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ]);
});

test("Android does not back up the member's data", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the app is locked to portrait, which the compass assumes', () => {
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
  expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
});

test("no native setting overrides the member's layout direction", () => {
  expect(JSON.stringify(appConfig._internal.modResults)).not.toMatch(
    /ExpoLocalization_(supports|forces)RTL/,
  );
  expect(manifest.application[0].$['android:supportsRtl']).toBe('true');
});

test('iOS has usage texts only for the calendar editor, the location in use and the compass', () => {
  expect(usageKeys).toEqual([
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // App Store Connect rejects a binary that links the motion APIs without this text.
    'NSMotionUsageDescription',
  ]);
});

test('iOS is entitled to time-sensitive notifications and not to push', () => {
  expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
});

test('the iOS privacy manifest gives a reason for each API category', () => {
  const reasons = appConfig.ios.privacyManifests.NSPrivacyAccessedAPITypes.map(Object.values);

  expect(Object.fromEntries(reasons)).toEqual({
    NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
    NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
    NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
    NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  });
});

test('iOS may query whether the device has a dialer', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toContain('tel');
});

test('expo.name is the name on the home screen', () => {
  expect(infoPlist.CFBundleDisplayName).toBe(appConfig.name);
});

test.each(LANGUAGES)('%s has every usage text and does not override the name', (language) => {
  const { ios, ...otherEntries } = loadLocale(language);

  expect(Object.keys(ios).sort()).toEqual(usageKeys);
  expect(otherEntries).toEqual({});
});

test('a phone in another language gets the English usage texts', () => {
  expect(infoPlist).toMatchObject(loadLocale('en').ios);
});
