import type { AssetReader } from './asset-reader';
import { PagedReader } from './paged-reader';
import type { BlockAddress } from './star-layout';

const MAX_CACHED_BYTES = 12_000_000;
/** What the engine spends on a cached block beside its contents. */
const BLOCK_OVERHEAD_BYTES = 256;
const MAX_BLOCK_WORDS = 1 << 16;
const NO_WORDS = new Int32Array(0);

/** Seeded with the block's number, so that neither zeros nor another block's data pass. */
export function blockChecksum(words: Int32Array, block: number): number {
  let hash = 0x811c9dc5 ^ block;
  for (let i = 0; i < words.length; i++) {
    hash = Math.imul(hash ^ words[i]!, 0x01000193);
    hash ^= hash >>> 15;
  }
  return hash;
}

const keyOf = (address: BlockAddress): string => `${address.file.path}#${address.block}`;
const costOf = (words: Int32Array): number => words.byteLength + BLOCK_OVERHEAD_BYTES;

/** Reads and checks single blocks of the star files, and keeps those used most recently. */
export class BlockStore {
  private readonly pages: PagedReader;
  private readonly onFault: (path: string) => void;
  private readonly blocks = new Map<string, Int32Array>();
  private readonly loading = new Map<string, Promise<Int32Array>>();
  private readonly faultyPaths = new Set<string>();
  private bytes = 0;

  constructor(reader: AssetReader, onFault: (path: string) => void) {
    this.pages = new PagedReader(reader);
    this.onFault = onFault;
  }

  get cachedBytes(): number {
    return this.bytes + this.pages.cachedBytes;
  }

  /** The block itself if it is in memory. One that cannot be read is empty, and is tried again. */
  get(address: BlockAddress): Int32Array | Promise<Int32Array> {
    const key = keyOf(address);
    const cached = this.blocks.get(key);
    if (cached) {
      this.blocks.delete(key);
      this.blocks.set(key, cached);
      return cached;
    }
    let pending = this.loading.get(key);
    if (!pending) {
      pending = this.load(address).finally(() => this.loading.delete(key));
      this.loading.set(key, pending);
    }
    return pending;
  }

  private async load(address: BlockAddress): Promise<Int32Array> {
    try {
      const words = await this.readChecked(address);
      this.keep(keyOf(address), words);
      return words;
    } catch {
      const path = address.file.path;
      this.pages.forget();
      if (!this.faultyPaths.has(path)) {
        this.faultyPaths.add(path);
        this.onFault(path);
      }
      return NO_WORDS;
    }
  }

  private async readChecked({ file, block }: BlockAddress): Promise<Int32Array> {
    // A block ends where the next begins, so its entry runs into the following one.
    const entry = await this.pages.readWords(file.path, 2 * block, 3);
    const start = entry[0]!;
    const count = entry[2]! - start;
    // A corrupt table must not make us allocate gigabytes.
    if (start < 0 || count < 0 || count > MAX_BLOCK_WORDS) throw new Error('Wrong table.');
    const words = await this.pages.readWords(file.path, start, count);
    if (blockChecksum(words, block) !== entry[1]) throw new Error('Wrong checksum.');
    return words;
  }

  private keep(key: string, words: Int32Array): void {
    this.blocks.set(key, words);
    this.bytes += costOf(words);
    while (this.bytes > MAX_CACHED_BYTES) {
      const oldest = this.blocks.keys().next().value!;
      this.bytes -= costOf(this.blocks.get(oldest)!);
      this.blocks.delete(oldest);
    }
  }
}
