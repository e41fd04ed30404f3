import type { KeyValueStorage } from '../../platform/storage';
import { SerialQueue } from '../../services/scheduling/SerialQueue';
import { readChunked, writeChunked } from './chunkedStorage';

interface Entry {
  /** What the storage holds. */
  storedValue: string | null;
  /** What it should hold. */
  latestValue: string | null;
  writeQueue: SerialQueue;
}

/**
 * The storage engine given to redux-persist. It orders writes, skips unchanged values, and lets a
 * caller learn that a write failed, which redux-persist does not report.
 */
export class DurableStorage implements KeyValueStorage {
  /** Holds only the keys that were read successfully. */
  private readonly entries = new Map<string, Entry>();

  constructor(private readonly storage: KeyValueStorage) {}

  async getItem(key: string): Promise<string | null> {
    const value = await readChunked(this.storage, key);
    this.entries.set(key, {
      storedValue: value,
      latestValue: value,
      writeQueue: new SerialQueue(),
    });
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.getEntry(key).latestValue = value;
    await this.flushItem(key);
  }

  /** redux-persist reads an empty value as absent. */
  removeItem(key: string): Promise<void> {
    return this.setItem(key, '');
  }

  /** Resolves when the latest value of `key` is stored. It retries a write that failed earlier. */
  async flushItem(key: string): Promise<void> {
    const entry = this.getEntry(key);
    await entry.writeQueue.enqueue(async () => {
      const value = entry.latestValue;
      if (value !== null && value !== entry.storedValue) {
        await writeChunked(this.storage, key, value);
        entry.storedValue = value;
      }
    });
  }

  /** After a failed read, redux-persist would overwrite the stored state with the initial state. */
  private getEntry(key: string): Entry {
    const entry = this.entries.get(key);
    if (!entry) {
      throw new Error(`Storage key ${key} could not be read, so it is not overwritten.`);
    }
    return entry;
  }
}
