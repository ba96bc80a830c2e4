import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { expect, test } from '@playwright/test';

const MAX_BYTECODE_BYTES = 7_500_000;

function findBundleFile(platform, extension) {
  const directory = `build/native/_expo/static/js/${platform}`;
  return `${directory}/${readdirSync(directory).find((name) => name.endsWith(extension))}`;
}

function listBundledSources(platform) {
  return JSON.parse(readFileSync(findBundleFile(platform, '.map'), 'utf8')).sources;
}

function listLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => `./${directory}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
    ])
    .map(([, name = '']) => name.replace('android.permission.', ''));
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the device services`, () => {
    expect(listBundledSources(platform)).toContain('/src/services/device/device-services.ts');
  });

  test(`the ${platform} bundle holds no stand-in or sample data`, () => {
    const developmentSources = listBundledSources(platform).filter((path) =>
      /^\/(dev|test)\/|\/(sql\.js|idb-keyval|fflate|react-native-web)\//.test(path),
    );
    expect(developmentSources).toEqual([]);
  });

  test(`the ${platform} Hermes bytecode is at most 7.5 MB`, () => {
    test.skip(
      process.platform === 'linux' && process.arch !== 'x64',
      'hermesc has no Arm Linux build',
    );
    expect(statSync(findBundleFile(platform, '.hbc')).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });
}

test.describe('the release configuration', () => {
  let nativeConfig;

  test.beforeAll(() => {
    nativeConfig = JSON.parse(
      execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
    )._internal.modResults;
  });

  function listAndroidPermissions({ isBlocked }) {
    return nativeConfig.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('asks Android only for the permissions in use', () => {
    const blockedPermissions = listAndroidPermissions({ isBlocked: true });
    const permissions = new Set([
      ...listAndroidPermissions({ isBlocked: false }),
      ...listLibraryPermissions(),
    ]);
    expect([...permissions].filter((name) => !blockedPermissions.includes(name)).sort()).toEqual([
      'CAMERA',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes network access from the merged Android manifest', () => {
    expect(listAndroidPermissions({ isBlocked: true })).toContain('INTERNET');
  });

  test('removes push messaging from the merged Android manifest', () => {
    expect(listAndroidPermissions({ isBlocked: true })).toContain(
      'com.google.android.c2dm.permission.RECEIVE',
    );
  });

  test('asks iOS only for the camera and the photo library', () => {
    const purposeKeys = Object.keys(nativeConfig.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    expect(purposeKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has no iOS entitlement', () => {
    expect(nativeConfig.ios.entitlements).toEqual({});
  });
});
