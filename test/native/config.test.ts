import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';

import sharp from 'sharp';

import { autolinking, libraryManifestFiles, mergedNames, readManifest } from './android-manifests';
import { prebuildCopy } from './prebuild';

const root = prebuildCopy();
after(() => rmSync(root, { recursive: true }));

const android = (file: string): string => path.join(root, 'android', file);
const resource = (file: string): string => android(`app/src/main/res/${file}`);
const ios = (file: string): string => path.join(root, 'ios/ARStarChart', file);
const textOf = (file: string): string => readFileSync(file, 'utf8');
const appManifestFile = (variant: string): string =>
  android(`app/src/${variant}/AndroidManifest.xml`);

const libraryFiles = libraryManifestFiles();
const manifestsOf = (variant: 'debug' | 'release') =>
  Promise.all(
    [...libraryFiles, appManifestFile('main'), appManifestFile(variant)].map(readManifest),
  );

const permissionsOf = async (variant: 'debug' | 'release'): Promise<string[]> =>
  mergedNames(await manifestsOf(variant), (manifest) => manifest['uses-permission']).map((name) =>
    name.replace('android.permission.', ''),
  );

/** A colour or a style's item, followed through any reference to a colour. */
function androidValue(name: string): string | undefined {
  const values = textOf(resource('values/colors.xml')) + textOf(resource('values/styles.xml'));
  const value = new RegExp(`name="${name}"[^>]*>([^<]*)<`).exec(values)?.[1];
  return value?.startsWith('@color/') ? androidValue(value.replace('@color/', '')) : value;
}

const infoPlist = Object.fromEntries(
  Array.from(
    textOf(ios('Info.plist')).matchAll(/<key>(.*)<\/key>\s*<(\w+)\/?>([^<\n]*)/g),
    ([, key, tag, text]) => [key, text || tag],
  ),
);

/** Mean difference of two pictures, from 0 to 255, once both are small and on black. */
async function differenceOf(...files: [string, string]): Promise<number> {
  const [first, second] = await Promise.all(
    files.map((file) => sharp(file).flatten().resize(32, 32).raw().toBuffer()),
  );
  return first.reduce((sum, value, at) => sum + Math.abs(value - second[at]), 0) / first.length;
}

test('an Android release has fast sensors, and no network, microphone or storage', async () => {
  assert.ok(libraryFiles.some((file) => file.includes('expo-sensors')));
  assert.deepEqual(await permissionsOf('release'), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'HIGH_SAMPLING_RATE_SENSORS',
    'VIBRATE',
  ]);
});

test('debug builds still reach Metro', async () => {
  assert.ok((await permissionsOf('debug')).includes('INTERNET'));
  const { application } = await readManifest(appManifestFile('debug'));
  assert.equal(application[0].$['android:usesCleartextTraffic'], 'true');
  assert.equal(infoPlist.NSAllowsLocalNetworking, 'true');
});

test('an Android release neither links ML Kit nor asks Google Play for it', async () => {
  assert.match(textOf(android('gradle.properties')), /^expo.camera.barcode-scanner-enabled=false/m);
  // The flag acts only when the library is compiled from source.
  assert.ok(autolinking('resolve').configuration.buildFromSource.includes('expo-camera'));
  const entries = mergedNames(
    await manifestsOf('release'),
    ({ application }) => application?.[0]['meta-data'],
  );
  assert.doesNotMatch(entries.join(), /mlkit/);
});

test('saved locations stay out of cloud backups', async () => {
  const { application } = await readManifest(appManifestFile('main'));
  assert.equal(application[0].$['android:allowBackup'], 'false');
  // AsyncStorage keeps out of iCloud unless this key says otherwise.
  assert.notEqual(infoPlist.RCTAsyncStorageExcludeFromBackup, 'false');
});

test('neither platform looks for updates', () => {
  assert.match(textOf(appManifestFile('main')), /updates\.ENABLED" android:value="false"/);
  assert.match(textOf(ios('Supporting/Expo.plist')), /EXUpdatesEnabled<\/key>\s*<false\/>/);
});

test('iOS explains camera, location and motion, and asks for nothing else', () => {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  for (const key of keys) assert.match(infoPlist[key], /star/);
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

test('both platforms open the app’s links', () => {
  assert.match(textOf(appManifestFile('main')), /<data android:scheme="arstarchart"/);
  assert.match(
    textOf(ios('Info.plist')),
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>arstarchart</,
  );
});

test('Android starts black, with no scrim under its navigation bar', () => {
  assert.equal(androidValue('windowSplashScreenBackground'), '#000000');
  assert.equal(androidValue('android:windowBackground'), '#000000');
  assert.equal(androidValue('android:enforceNavigationBarContrast'), 'false');
  assert.match(textOf(resource('values/strings.xml')), /user_interface_style"[^>]*>dark</);
});

test('iOS starts black', () => {
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Dark');
  assert.equal(Number(infoPlist.RCTRootViewBackgroundColor), 0xff000000);
  const storyboard = textOf(ios(`${infoPlist.UILaunchStoryboardName}.storyboard`));
  assert.match(storyboard, /key="backgroundColor" name="SplashScreenBackground"/);
  const colorSet = textOf(ios('Images.xcassets/SplashScreenBackground.colorset/Contents.json'));
  const { red, green, blue } = JSON.parse(colorSet).colors[0].color.components;
  assert.deepEqual([red, green, blue].map(Number), [0, 0, 0]);
});

test('the splash picture is there, and dim red', async () => {
  // Android fails to build when its theme names a drawable that is missing.
  const drawable = androidValue('windowSplashScreenAnimatedIcon').replace('@drawable/', '');
  for (const file of [
    resource(`drawable-xxhdpi/${drawable}.png`),
    ios('Images.xcassets/SplashScreenLogo.imageset/image@3x.png'),
  ]) {
    const { channels } = await sharp(await sharp(file).flatten().toBuffer()).stats();
    const [red, green, blue] = channels.map(({ max }) => max);
    assert.ok(red > 0 && red <= 200, file);
    assert.deepEqual([green, blue], [0, 0], file);
  }
});

test('the icons are the app’s own', async () => {
  const iconSet = ios('Images.xcassets/AppIcon.appiconset');
  const iosIcon = path.join(
    iconSet,
    readdirSync(iconSet).find((name) => name.endsWith('.png'))!,
  );
  for (const file of [iosIcon, resource('mipmap-xxxhdpi/ic_launcher_foreground.webp')]) {
    assert.ok((await differenceOf(file, 'assets/icons/icon.png')) < 2, file);
  }
  assert.equal(androidValue('iconBackground'), '#000000');
});
