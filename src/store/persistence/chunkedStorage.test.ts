import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { MAX_CHUNK_LENGTH, readChunked, writeChunked } from './chunkedStorage';

const LARGE_VALUE = '€'.repeat(3.5 * MAX_CHUNK_LENGTH);

async function createStorageWith(value) {
  const storage = new FakeKeyValueStorage();
  await writeChunked(storage, 'key', value);
  return storage;
}

it('reads a large value back', async () => {
  const storage = await createStorageWith(LARGE_VALUE);

  expect(await readChunked(storage, 'key')).toBe(LARGE_VALUE);
});

it('stores no value above 1 MB, even in three-byte characters', async () => {
  const storage = await createStorageWith(LARGE_VALUE);

  const byteCounts = [...storage.values.values()].map(value => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

it('does not split a surrogate pair', async () => {
  const storage = await createStorageWith(`a${'\u{1F525}'.repeat(MAX_CHUNK_LENGTH)}`);

  expect([...storage.values.values()].every(value => value.isWellFormed())).toBe(true);
});

it('keeps the previous value when a write is interrupted', async () => {
  const storage = await createStorageWith(LARGE_VALUE);
  const setItem = storage.setItem.bind(storage);
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('Disk full'));

  await expect(writeChunked(storage, 'key', 'x'.repeat(LARGE_VALUE.length))).rejects.toThrow();

  expect(await readChunked(storage, 'key')).toBe(LARGE_VALUE);
});

it('removes the chunks of a replaced value', async () => {
  const storage = await createStorageWith(LARGE_VALUE);

  await writeChunked(storage, 'key', 'small');

  expect([...storage.values]).toEqual([['key', 'small']]);
});
