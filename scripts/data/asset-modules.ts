import { readdirSync, writeFileSync } from 'node:fs';

const READ_AS_BYTES = /^(stars\/.*\.bin|pictures\/.*\.webp|fonts\/.*\.ttf)$/;

/** The files that the app reads as bytes, relative to assets/. */
export const byteAssetPaths = (): string[] =>
  readdirSync('assets', { recursive: true, encoding: 'utf8' })
    .map((path) => path.replaceAll('\\', '/'))
    .filter((path) => READ_AS_BYTES.test(path))
    .sort();

/** Run after every step that adds or removes such a file. */
export function buildAssetModules(): void {
  const lines = [
    '// Written by `npm run data`. Metro bundles only the files that a literal require names.',
    '// prettier-ignore',
    'export const ASSET_MODULES: Readonly<Record<string, number>> = {',
    ...byteAssetPaths().map((path) => `  '${path}': require('../../assets/${path}'),`),
    '};',
  ];
  writeFileSync('src/services/asset-modules.ts', `${lines.join('\n')}\n`);
}
