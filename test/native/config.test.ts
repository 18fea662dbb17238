import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import packageJson from '../../package.json';
import withOfflineRelease from '../../plugins/with-offline-release';
import { runExpo } from './expo-cli';

interface XmlElement {
  $: Record<string, string>;
}

const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
const { android, ios } = config._internal.modResults;
const manifest = android.manifest.manifest;

const permissionsWhere = (removed: boolean): string[] =>
  (manifest['uses-permission'] as XmlElement[])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name']!.replace('android.permission.', ''))
    .sort();

const optionsOf = (plugin: string) =>
  config.plugins.find((entry: unknown[]) => entry[0] === plugin)[1];

test('Android asks for fast sensors, and for nothing that the app does not use', () => {
  assert.deepEqual(permissionsWhere(false), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android drops the permissions that libraries bring along', () => {
  assert.deepEqual(permissionsWhere(true), [
    'ACTIVITY_RECOGNITION',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('an Android release build has no network access', async (t) => {
  assert.ok(config.plugins.includes('./plugins/with-offline-release'));
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'android-'));
  t.after(() => rmSync(platformProjectRoot, { recursive: true }));

  const plugged = withOfflineRelease({ name: config.name, slug: config.slug });
  await plugged.mods.android.dangerous({ ...plugged, modRequest: { platformProjectRoot } });

  assert.match(
    readFileSync(path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'), 'utf8'),
    /"android\.permission\.INTERNET" tools:node="remove"/,
  );
});

test('saved locations stay out of cloud backups', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('the barcode scanner is left out of the camera', () => {
  const flag = android.gradleProperties.find(
    ({ key }: { key?: string }) => key === 'expo.camera.barcode-scanner-enabled',
  );
  assert.equal(flag.value, 'false');
  // The flag acts only when the library is compiled from source.
  assert.ok(packageJson.expo.autolinking.android.buildFromSource.includes('expo-camera'));
});

test('iOS explains camera, location and motion, and asks for nothing else', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  for (const key of keys) assert.match(ios.infoPlist[key], /star/);
});

test('nothing flashes white at launch', () => {
  assert.equal(ios.infoPlist.UIUserInterfaceStyle, 'Dark');
  assert.equal(config.backgroundColor, '#000000');
  assert.equal(optionsOf('expo-navigation-bar').enforceContrast, false);
  const splash = optionsOf('expo-splash-screen');
  assert.equal(splash.backgroundColor, '#000000');
  assert.ok(existsSync(splash.image), 'Android fails to build without a splash image');
});
