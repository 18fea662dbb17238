import type { AssetReader } from '@/catalog/asset-reader';

import { bundledAsset } from './bundled-asset';

/** Not every static host answers Range requests. A Blob stays outside the JavaScript heap. */
const files = new Map<string, Promise<Blob>>();

async function fetchFile(path: string): Promise<Blob> {
  const response = await fetch(bundledAsset(path).uri);
  if (!response.ok) throw new Error(`${path} could not be read: status ${response.status}.`);
  return response.blob();
}

export const bundledFiles: AssetReader = {
  async read(path, offset = 0, length) {
    const file = files.get(path) ?? fetchFile(path);
    files.set(path, file);
    try {
      const range = (await file).slice(offset, length === undefined ? undefined : offset + length);
      return new Uint8Array(await range.arrayBuffer());
    } catch (error) {
      files.delete(path);
      throw error;
    }
  },
};
