import { readFileSync } from 'node:fs';

import { byteAssetPaths } from './asset-modules';

test('the app requires exactly the data files that exist', () => {
  const table = readFileSync('src/services/asset-modules.ts', 'utf8');
  const required = [...table.matchAll(/require\('\.\.\/\.\.\/assets\/(.+)'\)/g)];
  expect(required.map((match) => match[1])).toEqual(byteAssetPaths());
});

test('no two files become the same Android resource', () => {
  const resourceNames = byteAssetPaths().map((path) =>
    path
      .toLowerCase()
      .replace(/\.\w+$/, '')
      .replaceAll('/', '_')
      .replace(/\W/g, ''),
  );
  expect(new Set(resourceNames).size).toBe(resourceNames.length);
});
