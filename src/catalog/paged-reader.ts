import type { AssetReader } from './asset-reader';

const PAGE_BYTES = 32_768;
const MAX_PAGES = 64;

/** Neighbouring tiles are asked for together and lie together, so one read serves many of them. */
export class PagedReader {
  private readonly reader: AssetReader;
  private readonly pages = new Map<string, Promise<Uint8Array>>();

  constructor(reader: AssetReader) {
    this.reader = reader;
  }

  /** An upper bound: a file's last page is shorter. */
  get cachedBytes(): number {
    return this.pages.size * PAGE_BYTES;
  }

  /** `start` and `count` are in 32-bit words. Rejects if the file ends too soon. */
  async readWords(path: string, start: number, count: number): Promise<Int32Array> {
    const bytes = new Uint8Array(4 * count);
    for (let filled = 0; filled < bytes.length;) {
      const inPage = (4 * start + filled) % PAGE_BYTES;
      const page = await this.pageAt(path, 4 * start + filled - inPage);
      const part = page.subarray(inPage, inPage + bytes.length - filled);
      if (part.length === 0) throw new Error(`${path} is cut short.`);
      bytes.set(part, filled);
      filled += part.length;
    }
    return new Int32Array(bytes.buffer);
  }

  forget(): void {
    this.pages.clear();
  }

  private pageAt(path: string, offset: number): Promise<Uint8Array> {
    const key = `${path}#${offset}`;
    const page = this.pages.get(key) ?? this.reader.read(path, offset, PAGE_BYTES);
    this.pages.delete(key);
    this.pages.set(key, page);
    if (this.pages.size > MAX_PAGES) this.pages.delete(this.pages.keys().next().value!);
    return page;
  }
}
