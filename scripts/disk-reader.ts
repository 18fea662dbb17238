import { open } from 'node:fs/promises';
import { join } from 'node:path';

import type { AssetReader } from '@/catalog/asset-reader';

export const ASSETS_DIR = join(__dirname, '../assets');

/** Reads assets/ under Node, for scripts and tests. */
export const diskReader: AssetReader = {
  async read(path, offset = 0, length) {
    const file = await open(join(ASSETS_DIR, path));
    try {
      const remaining = Math.max(0, (await file.stat()).size - offset);
      const bytes = new Uint8Array(Math.min(length ?? remaining, remaining));
      await file.read(bytes, 0, bytes.length, offset);
      return bytes;
    } finally {
      await file.close();
    }
  },
};
