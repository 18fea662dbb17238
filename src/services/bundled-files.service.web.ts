import type { AssetReader } from '@/catalog/asset-reader';

import { bundledAsset } from './bundled-asset';

export const bundledFiles: AssetReader = {
  async read(path, offset = 0, length) {
    const response = await fetch(bundledAsset(path).uri);
    if (!response.ok) throw new Error(`${path} could not be read: status ${response.status}.`);
    // Not every static host answers Range requests. The browser's cache serves the repeats, and
    // only the slice reaches the JavaScript heap.
    const file = await response.blob();
    const range = file.slice(offset, length === undefined ? undefined : offset + length);
    return new Uint8Array(await range.arrayBuffer());
  },
};
