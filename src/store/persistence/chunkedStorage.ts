import type { KeyValueStorage } from '../../platform/storage';

/** In UTF-16 code units of up to 3 UTF-8 bytes each: under 1 MB, well within Android's row limit. */
export const MAX_CHUNK_LENGTH = 300_000;

const MANIFEST_PATTERN = /^chunks:([ab]):(\d+)$/;
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

/** Writes alternate between two slots, so an interrupted one leaves the previous value whole. */
interface Manifest {
  slot: string;
  chunkCount: number;
}

function parseManifest(value: string | null): Manifest | null {
  const [, slot, chunkCount] = MANIFEST_PATTERN.exec(value ?? '') ?? [];
  return slot ? { slot, chunkCount: Number(chunkCount) } : null;
}

function getChunkKey(key: string, slot: string, index: number): string {
  return `${key}:${slot}:${index}`;
}

function getChunkKeys(key: string, { slot, chunkCount }: Manifest): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, slot, index));
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    const end = HIGH_SURROGATE_PATTERN.test(value.charAt(limit - 1)) ? limit - 1 : limit;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/** A value with a missing chunk reads as absent. */
export async function readChunked(storage: KeyValueStorage, key: string): Promise<string | null> {
  const value = await storage.getItem(key);
  const manifest = parseManifest(value);
  if (!manifest) {
    return value;
  }
  const chunks = await Promise.all(getChunkKeys(key, manifest).map(name => storage.getItem(name)));
  return chunks.includes(null) ? null : chunks.join('');
}

/** The caller must not run two writes of one `key` at once. */
export async function writeChunked(
  storage: KeyValueStorage,
  key: string,
  value: string,
): Promise<void> {
  const previous = parseManifest(await storage.getItem(key));
  if (value.length <= MAX_CHUNK_LENGTH) {
    await storage.setItem(key, value);
  } else {
    const slot = previous?.slot === 'a' ? 'b' : 'a';
    const chunks = splitIntoChunks(value);
    for (const [index, chunk] of chunks.entries()) {
      await storage.setItem(getChunkKey(key, slot, index), chunk);
    }
    await storage.setItem(key, `chunks:${slot}:${chunks.length}`);
  }
  if (previous) {
    await Promise.all(getChunkKeys(key, previous).map(name => storage.removeItem(name)));
  }
}
