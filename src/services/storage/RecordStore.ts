import {Mutex} from 'async-mutex';
import type {z} from 'zod';
import type {KeyValueStorage} from '../../platform/Platform';
import {decodeRecord, encodeRecord, type Decoded} from './recordFormat';

// Android's SQLite limits how many keys one statement can name.
const KEYS_PER_CALL = 500;

function chunks(keys: string[]): string[][] {
  return Array.from({length: Math.ceil(keys.length / KEYS_PER_CALL)}, (_, at) =>
    keys.slice(at * KEYS_PER_CALL, (at + 1) * KEYS_PER_CALL),
  );
}

/** Versioned records on the phone's storage. Writes land in the order they were asked for. */
export class RecordStore {
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly writes: Mutex = new Mutex(),
  ) {}

  /** A handle that takes turns with this one but can be closed by itself. */
  lease(): RecordStore {
    return new RecordStore(this.storage, this.writes);
  }

  /** Refuses every write that has not begun, so a late reply cannot undo a wipe. */
  close(): void {
    this.isClosed = true;
  }

  /** Waits for the writes before it, so that it misses none of their keys. */
  async keys(prefix: string = ''): Promise<string[]> {
    await this.writes.waitForUnlock();
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  async readMany<Value extends object>(
    schema: z.ZodType<Value>,
    keys: string[],
  ): Promise<Map<string, Decoded<Value>>> {
    const records = new Map<string, Decoded<Value>>();
    for (const chunk of chunks(keys)) {
      const texts = await this.storage.getMany(chunk);
      for (const key of chunk) {
        records.set(key, decodeRecord(schema, texts[key] ?? null));
      }
    }
    return records;
  }

  async read<Value extends object>(
    schema: z.ZodType<Value>,
    key: string,
  ): Promise<Decoded<Value>> {
    return (await this.readMany(schema, [key])).get(key) ?? null;
  }

  /** Stores all of the records or none. */
  write(records: Record<string, object>): Promise<void> {
    const texts = Object.fromEntries(
      Object.entries(records).map(([key, data]) => [key, encodeRecord(data)]),
    );
    return this.inTurn(() => this.storage.setMany(texts));
  }

  remove(keys: string[]): Promise<void> {
    return this.inTurn(async () => {
      for (const chunk of chunks(keys)) {
        await this.storage.removeMany(chunk);
      }
    });
  }

  inTurn(write: () => Promise<void>): Promise<void> {
    return this.writes.runExclusive(() => {
      if (this.isClosed) {
        throw new Error('This pairing has ended.');
      }
      return write();
    });
  }
}
