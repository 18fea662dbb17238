import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];
type Element = { $: Record<string, string | undefined> };

export const readManifest = async (file: string): Promise<Manifest> =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;

/** What the Gradle build learns from Expo's autolinking. */
export function autolinking(command: 'resolve' | 'react-native-config') {
  const script = require.resolve('expo/bin/autolinking');
  const args = [script, command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
}

/** Of the npm packages that are linked. Those of their Maven dependencies are not on disk. */
export function libraryManifestFiles(): string[] {
  const folders: string[] = [
    ...autolinking('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(autolinking('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ].map(({ sourceDir }) => sourceDir);
  return [...folders, 'node_modules/react-native/ReactAndroid']
    .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file));
}

/**
 * The names that Gradle's merge keeps. Manifests come lowest priority first, and one that marks an
 * element `tools:node="remove"` takes it out of those before it.
 */
export function mergedNames(
  manifests: Manifest[],
  elementsOf: (manifest: Manifest) => Element[] | undefined,
): string[] {
  const names = new Set<string>();
  for (const { $ } of manifests.flatMap((manifest) => elementsOf(manifest) ?? [])) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']!);
    else names.add($['android:name']!);
  }
  return [...names].sort();
}
