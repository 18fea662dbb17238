import { bundledFiles } from './bundled-files.service';

const mockCache = new Set<string>();
const mockBytes = Uint8Array.from([10, 11, 12, 13, 14]);
let mockOpenHandles = 0;
let mockCopies = 0;

jest.mock('./asset-modules', () => ({ ASSET_MODULES: { 'pictures/moon.webp': 1 } }));

// As in an Android release, where a required image is a drawable and not a file.
jest.mock('expo-asset', () => ({
  Asset: class {
    static fromModule = () => {
      const drawable = { uri: 'assets_pictures_moon', localUri: 'assets_pictures_moon' };
      return { ...drawable, downloadAsync: async () => drawable };
    };
    async downloadAsync() {
      mockCopies++;
      mockCache.add('file:///cache/moon.webp');
      return { localUri: 'file:///cache/moon.webp' };
    }
  },
}));

jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  File: class {
    size = mockBytes.length;
    uri: string;
    constructor(uri: string) {
      this.uri = uri;
    }
    get exists() {
      return mockCache.has(this.uri);
    }
    bytes = async () => mockBytes;
    open(mode: string) {
      if (!this.exists) throw new Error('No such file');
      if (mode !== 'r') throw new Error('Read-only file');
      mockOpenHandles++;
      return {
        offset: 0,
        readBytes(length: number) {
          return mockBytes.slice(this.offset, this.offset + length);
        },
        close: () => mockOpenHandles--,
      };
    }
  },
}));

const read = async (offset?: number, length?: number): Promise<number[]> => [
  ...(await bundledFiles.read('pictures/moon.webp', offset, length)),
];

test('reads a picture whole or in part, and closes it', async () => {
  expect(await read()).toEqual([10, 11, 12, 13, 14]);
  expect(await read(1, 2)).toEqual([11, 12]);
  expect(await read(3)).toEqual([13, 14]);
  expect(mockOpenHandles).toBe(0);
});

test('unpacks a file again, once, after the system has emptied the cache', async () => {
  await read();
  mockCache.clear();
  mockCopies = 0;
  expect(await Promise.all([read(0, 1), read(1, 1)])).toEqual([[10], [11]]);
  expect(mockCopies).toBe(1);
});

test('names a file that is not bundled', async () => {
  await expect(bundledFiles.read('stars/none.bin')).rejects.toThrow('stars/none.bin');
});
