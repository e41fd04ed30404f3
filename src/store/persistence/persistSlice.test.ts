import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import * as v from 'valibot';
import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { persistSlice } from './persistSlice';

jest.useFakeTimers();

const slice = createSlice({ name: 'counter', initialState: { count: 0, label: '' }, reducers: {} });
const fields = { count: v.number(), label: v.string() };

/** `storedFields` holds each field as JSON, as redux-persist stores it. */
async function rehydrateState(storedFields, persistence) {
  const storage = new FakeKeyValueStorage();
  await storage.setItem(
    'persist:counter',
    JSON.stringify({ ...storedFields, _persist: '{"version":1}' }),
  );
  const store = configureStore({
    reducer: persistSlice(slice, persistence, storage),
    middleware: () => [],
  });
  await new Promise(resolve => persistStore(store, null, resolve));
  return store.getState();
}

it('drops an invalid field and keeps the others', async () => {
  const state = await rehydrateState({ count: '"three"', label: '"kept"' }, { version: 1, fields });

  expect(state).toMatchObject({ count: 0, label: 'kept' });
});

it('migrates an older version before validating it', async () => {
  const migrations = { 2: state => ({ ...state, count: Number(state.count) }) };

  const state = await rehydrateState({ count: '"3"' }, { version: 2, migrations, fields });

  expect(state.count).toBe(3);
});
