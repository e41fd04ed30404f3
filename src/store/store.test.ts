import { FakeKeyValueStorage } from '../../dev/fakes/FakeKeyValueStorage';
import { advanceTime } from '../../dev/testing/time';
import { languageChanged } from './slices/settingsSlice';
import { createPersistentStore } from './store';

jest.useFakeTimers();

// redux-persist logs each failed write outside production.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

async function openStore(storage) {
  const persistentStore = createPersistentStore(storage);
  await persistentStore.rehydrated;
  return persistentStore;
}

async function createStorageWithLanguage(language) {
  const storage = new FakeKeyValueStorage();
  const { store, flushStore } = await openStore(storage);
  store.dispatch(languageChanged(language));
  await flushStore();
  return storage;
}

async function readStoredLanguage(storage) {
  return (await openStore(storage)).store.getState().settings.language;
}

it.each([
  ['invalid JSON', '{"shared":'],
  ['the wrong shape', '{"shared":"42","byMunicipalityId":"{\\"13014\\":7}"}'],
])('discards content stored as %s, and touches no other slice', async (_name, corruptValue) => {
  const storage = await createStorageWithLanguage('fr');
  const expectedValues = new Map(storage.values);
  storage.values.set('persist:content', corruptValue);

  await (await openStore(storage)).flushStore();

  expect(storage.values).toEqual(expectedValues);
});

it('waits for a slow read instead of overwriting the stored state', async () => {
  const storage = await createStorageWithLanguage('fr');
  jest
    .spyOn(storage, 'getItem')
    .mockImplementation(
      key => new Promise(resolve => setTimeout(() => resolve(storage.values.get(key)), 60_000)),
    );

  const language = readStoredLanguage(storage);
  await advanceTime(60_000);

  expect(await language).toBe('fr');
});

it('never overwrites a slice that it could not read', async () => {
  const storage = await createStorageWithLanguage('fr');
  const getItem = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Database locked'));
  const { flushStore } = await openStore(storage);
  getItem.mockRestore();

  await expect(flushStore('settings')).rejects.toThrow('could not be read');

  expect(await readStoredLanguage(storage)).toBe('fr');
});

it('rewrites nothing at launch', async () => {
  const storage = await createStorageWithLanguage('fr');
  const setItem = jest.spyOn(storage, 'setItem');

  await (await openStore(storage)).flushStore();

  expect(setItem).not.toHaveBeenCalled();
});

it('reports a failed write, and retries it on the next flush', async () => {
  const storage = await createStorageWithLanguage('fr');
  const { store, flushStore } = await openStore(storage);
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  store.dispatch(languageChanged('en'));
  await expect(flushStore('settings')).rejects.toThrow('Disk full');

  setItem.mockRestore();
  await flushStore('settings');

  expect(await readStoredLanguage(storage)).toBe('en');
});
