import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './expo-cli';

const INPUTS = ['app.json', 'package.json', 'plugins', 'assets/icons'];

/** Generates `android/` and `ios/` in a temporary copy of the project, and returns its path. */
export function prebuildCopy(): string {
  const root = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const input of INPUTS) cpSync(input, path.join(root, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(root, 'node_modules'), 'junction');
  // The template that ships with Expo, so that none is downloaded.
  const template = path.resolve('node_modules/expo/template.tgz');
  runExpo('prebuild', root, '--no-install', '--template', template);
  return root;
}
