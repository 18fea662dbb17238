import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import type { AssetReader } from '@/catalog/asset-reader';

import { bundledAsset } from './bundled-asset';

const files = new Map<string, File>();
const unpacking = new Map<string, Promise<File>>();

/** On Android this copies the file from the app's resources to its cache. */
async function unpack(path: string): Promise<File> {
  // In an Android release, an image's own Asset counts as downloaded while its localUri is only
  // the name of a drawable. A new Asset has no such state, so it gives a real file.
  const { name, type, hash, uri } = bundledAsset(path);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (!localUri) throw new Error(`${path} could not be unpacked.`);
  const file = new File(localUri);
  files.set(path, file);
  return file;
}

function readRange(file: File, offset: number, length: number | undefined): Uint8Array {
  // The default mode also asks to write, which the iOS bundle refuses.
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length ?? file.size - offset);
  } finally {
    handle.close();
  }
}

function fileAt(path: string): File | Promise<File> {
  const file = files.get(path);
  // Android may empty its cache at any time.
  if (file?.exists) return file;
  // Reads share one copy: a second would overwrite the file while the first is in use.
  const copy = unpacking.get(path) ?? unpack(path).finally(() => unpacking.delete(path));
  unpacking.set(path, copy);
  return copy;
}

export const bundledFiles: AssetReader = {
  async read(path, offset = 0, length) {
    const file = await fileAt(path);
    return offset === 0 && length === undefined ? file.bytes() : readRange(file, offset, length);
  },
};
