import { execSync } from 'node:child_process';

import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { LANGUAGES } from '@/models/preferences';
import { lightHaptic } from '@/platform/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

const introspected = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
const { android, ios } = JSON.parse(introspected)._internal.modResults;
const { manifest } = android.manifest;

test('Android asks for no permission, and removes those that libraries would add', () => {
  const permissions = manifest['uses-permission'].map(({ $ }) => $);
  expect(permissions.filter((permission) => permission['tools:node'] !== 'remove')).toEqual([]);
  expect(permissions.map((permission) => permission['android:name'])).toContain(
    'android.permission.INTERNET',
  );
});

test('Android does not back the orders up, and has room for them', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('iOS has no usage strings, keeps storage out of iCloud, and offers each language', () => {
  expect(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|ExcludeFromBackup/.test(key)),
  ).toEqual([]);
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
});

test('on Android the haptic is the kind that needs no permission', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  lightHaptic();
  expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(1);
  expect(impactAsync).not.toHaveBeenCalled();
});
