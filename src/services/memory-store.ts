import type { KeyValueStore } from './stored-document';

/** `createStorage(new MemoryStore())` is the in-memory storage. It can be told to fail. */
export class MemoryStore implements KeyValueStore {
  readonly texts = new Map<string, string>();
  failReads = false;
  failWrites = false;

  async getItem(key: string): Promise<string | null> {
    if (this.failReads) throw new Error('The store cannot be read');
    return this.texts.get(key) ?? null;
  }

  async setItem(key: string, text: string): Promise<void> {
    if (this.failWrites) throw new Error('The store is full');
    this.texts.set(key, text);
  }
}
