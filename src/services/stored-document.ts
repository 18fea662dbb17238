import { z } from 'zod';

const FORMAT_VERSION = 1;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
}

/** Why saved data was passed over. */
export type StorageFault = 'damaged' | 'newer';

/** The shape of one document. */
export interface DocumentFormat<T> {
  schema: z.ZodType<T>;
  /** Whatever is valid within data that the schema refuses. Given nothing, it is the empty value. */
  salvage(data: unknown): T;
}

interface Contents<T> {
  value: T;
  fault: StorageFault | null;
}

interface Slot<T> extends Contents<T> {
  key: string;
}

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

function decode<T>(text: string, { schema, salvage }: DocumentFormat<T>): Contents<T> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return { value: salvage(undefined), fault: 'newer' };
    const whole = schema.safeParse(data);
    return whole.success
      ? { value: whole.data, fault: null }
      : { value: salvage(data), fault: 'damaged' };
  } catch {
    return { value: salvage(undefined), fault: 'damaged' };
  }
}

/**
 * One versioned value under one key, so that every change is atomic. Text that cannot be read whole
 * stays where it is, and the document moves on to `key.2`, `key.3` and so on with what was valid.
 */
export class StoredDocument<T> {
  private slot: Slot<T> | null = null;
  // After a failed write, iOS reads back the unsaved text.
  private readonly unsavedTexts = new Set<string>();
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: KeyValueStore,
    private readonly firstKey: string,
    private readonly format: DocumentFormat<T>,
  ) {}

  read(): Promise<T> {
    return this.inTurn(async () => (this.slot ??= await this.findSlot()).value);
  }

  /** Set while unreadable data has been passed over and nothing has been saved since. */
  fault(): Promise<StorageFault | null> {
    return this.inTurn(async () => (this.slot ??= await this.findSlot()).fault);
  }

  /** Rejects, and keeps the previous value, if the result is invalid or cannot be written. */
  update(change: (previous: T) => T): Promise<void> {
    return this.inTurn(async () => {
      // Read afresh, since another browser tab may have written meanwhile.
      const { key, value: previous } = (this.slot = await this.findSlot());
      const value = this.format.schema.parse(change(previous));
      const text = JSON.stringify({ version: FORMAT_VERSION, data: value });
      this.unsavedTexts.add(text);
      await this.store.setItem(key, text);
      this.unsavedTexts.clear();
      this.slot = { key, value, fault: null };
    });
  }

  private inTurn<R>(task: () => Promise<R>): Promise<R> {
    const turn = this.lastTurn.then(task);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  private async findSlot(): Promise<Slot<T>> {
    let contents: Contents<T> = { value: this.format.salvage(undefined), fault: null };
    for (let number = 1; ; number++) {
      const key = number === 1 ? this.firstKey : `${this.firstKey}.${number}`;
      const text = await this.store.getItem(key);
      if (text === null) return { key, ...contents };
      if (this.slot && this.unsavedTexts.has(text)) return this.slot;
      contents = decode(text, this.format);
      if (!contents.fault) return { key, ...contents };
    }
  }
}
