import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { runExpo } from './expo-cli';

const DATA_FOLDERS = ['assets/stars', 'assets/pictures'];

const outputDir = 'dist-native';
const digestOf = (file: string): string =>
  createHash('sha256').update(readFileSync(file)).digest('hex');

function filesIn(folder: string): string[] {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  assert.ok(files.length > 0, `${folder} is empty`);
  return files;
}

before(() => {
  // The Hermes compiler has no Linux build for Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  runExpo('export', '-p', 'android', '-p', 'ios', '--output-dir', outputDir, ...bytecode);
});
after(() => rmSync(outputDir, { recursive: true, force: true }));

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle holds every star file and picture`, () => {
    const metadata = JSON.parse(readFileSync(path.join(outputDir, 'metadata.json'), 'utf8'));
    const { bundle, assets } = metadata.fileMetadata[platform];
    assert.ok(statSync(path.join(outputDir, bundle)).size > 0);

    const shipped = new Set(
      assets.map((asset: { path: string }) => digestOf(path.join(outputDir, asset.path))),
    );
    const missing = DATA_FOLDERS.flatMap(filesIn).filter((file) => !shipped.has(digestOf(file)));
    assert.deepEqual(missing, []);
  });
}

test('no two data files share an Android resource name', () => {
  // Android drops the extension and all but a-z, 0-9 and _, then keeps one file of each name.
  const names = DATA_FOLDERS.flatMap(filesIn).map((file) =>
    file
      .toLowerCase()
      .replace(/\.\w+$/, '')
      .replaceAll(path.sep, '_')
      .replace(/[^a-z0-9_]/g, ''),
  );
  assert.deepEqual(
    names.filter((name, index) => names.indexOf(name) !== index),
    [],
  );
});
