import type { SavedLocation, Settings } from './records';
import { DEFAULT_SETTINGS, locationSchema, settingsSchema } from './records';
import type { KeyValueStore, StorageFault } from './stored-document';
import { StoredDocument } from './stored-document';

interface Collection<T> {
  list(): Promise<T[]>;
  get(id: string): Promise<T | null>;
  /** Adds the item, or replaces the one with its id. */
  save(item: T): Promise<void>;
  remove(id: string): Promise<void>;
  fault(): Promise<StorageFault | null>;
}

/** Every call rejects if the device refuses it, and a rejected write changes nothing. */
export interface AppStorage {
  settings: {
    get(): Promise<Settings>;
    save(patch: Partial<Settings>): Promise<Settings>;
    fault(): Promise<StorageFault | null>;
  };
  locations: Collection<SavedLocation>;
}

function collectionOf<T extends { id: string }>(document: StoredDocument<T[]>): Collection<T> {
  return {
    list: () => document.read(),
    get: async (id) => (await document.read()).find((item) => item.id === id) ?? null,
    async save(item) {
      await document.update((items) =>
        items.some(({ id }) => id === item.id)
          ? items.map((other) => (other.id === item.id ? item : other))
          : [...items, item],
      );
    },
    async remove(id) {
      await document.update((items) => items.filter((item) => item.id !== id));
    },
    fault: () => document.fault(),
  };
}

export function createStorage(store: KeyValueStore): AppStorage {
  const settings = new StoredDocument(
    store,
    'star-chart/settings',
    settingsSchema,
    DEFAULT_SETTINGS,
  );
  return {
    settings: {
      get: () => settings.read(),
      save: (patch) => settings.update((previous) => ({ ...previous, ...patch })),
      fault: () => settings.fault(),
    },
    locations: collectionOf(
      new StoredDocument(store, 'star-chart/locations', locationSchema.array(), []),
    ),
  };
}
