import { z } from 'zod';

export const FORMAT_VERSION = 1;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
}

/** Why saved data was passed over. */
export type StorageFault = 'damaged' | 'newer';

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

function decode<T>(text: string, schema: z.ZodType<T>): { value: T } | { fault: StorageFault } {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version > FORMAT_VERSION ? { fault: 'newer' } : { value: schema.parse(data) };
  } catch {
    return { fault: 'damaged' };
  }
}

interface Slot<T> {
  key: string;
  value: T;
  fault: StorageFault | null;
}

/**
 * One versioned value under one key, so that every change is atomic. Text that cannot be read stays
 * where it is, and the document moves on to `key.2`, `key.3` and so on.
 */
export class StoredDocument<T> {
  // The last good value is held here: after a failed write, iOS reads back the unsaved one.
  private slot: Slot<T> | null = null;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: KeyValueStore,
    private readonly firstKey: string,
    private readonly schema: z.ZodType<T>,
    private readonly emptyValue: T,
  ) {}

  read(): Promise<T> {
    return this.inTurn((slot) => slot.value);
  }

  /** Set while unreadable data has been passed over and nothing has been saved since. */
  fault(): Promise<StorageFault | null> {
    return this.inTurn((slot) => slot.fault);
  }

  /** Rejects, and keeps the previous value, if the result is invalid or cannot be written. */
  update(change: (previous: T) => T): Promise<T> {
    return this.inTurn(async ({ key, value: previous }) => {
      const value = this.schema.parse(change(previous));
      await this.store.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data: value }));
      this.slot = { key, value, fault: null };
      return value;
    });
  }

  private inTurn<R>(task: (slot: Slot<T>) => R | Promise<R>): Promise<R> {
    const turn = this.lastTurn.then(async () => task((this.slot ??= await this.findSlot())));
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  private async findSlot(): Promise<Slot<T>> {
    let fault: StorageFault | null = null;
    for (let number = 1; ; number++) {
      const key = number === 1 ? this.firstKey : `${this.firstKey}.${number}`;
      const text = await this.store.getItem(key);
      if (text === null) return { key, value: this.emptyValue, fault };
      const decoded = decode(text, this.schema);
      if ('value' in decoded) return { key, value: decoded.value, fault: null };
      fault = decoded.fault;
    }
  }
}
