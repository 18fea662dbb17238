import { LOCATIONS_FORMAT, PLANNING_FORMAT, SETTINGS_FORMAT } from './document-formats';
import type { Equipment, MosaicPlan } from './planning-records';
import type { SavedLocation, Settings } from './records';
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
interface AppStorage {
  settings: {
    get(): Promise<Settings>;
    save(patch: Partial<Settings>): Promise<void>;
    fault(): Promise<StorageFault | null>;
  };
  locations: Collection<SavedLocation>;
  /** Removing a setup removes its plans in the same write. */
  equipment: Collection<Equipment>;
  plans: Collection<MosaicPlan>;
}

/** A document that is a list, or one list within a document. */
interface StoredList<T> {
  read(): Promise<T[]>;
  update(change: (previous: T[]) => T[]): Promise<void>;
  fault(): Promise<StorageFault | null>;
}

function collectionOf<T extends { id: string }>(document: StoredList<T>): Collection<T> {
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
  const settings = new StoredDocument(store, 'star-chart/settings', SETTINGS_FORMAT);
  const planning = new StoredDocument(store, 'star-chart/planning', PLANNING_FORMAT);
  return {
    equipment: collectionOf<Equipment>({
      read: async () => (await planning.read()).equipment,
      update: (change) =>
        planning.update((previous) => {
          const equipment = change(previous.equipment);
          const ids = new Set(equipment.map(({ id }) => id));
          return { equipment, plans: previous.plans.filter((plan) => ids.has(plan.equipment_id)) };
        }),
      fault: () => planning.fault(),
    }),
    plans: collectionOf<MosaicPlan>({
      read: async () => (await planning.read()).plans,
      update: (change) =>
        planning.update((previous) => ({ ...previous, plans: change(previous.plans) })),
      fault: () => planning.fault(),
    }),
    settings: {
      get: () => settings.read(),
      save: (patch) => settings.update((previous) => ({ ...previous, ...patch })),
      fault: () => settings.fault(),
    },
    locations: collectionOf(new StoredDocument(store, 'star-chart/locations', LOCATIONS_FORMAT)),
  };
}
