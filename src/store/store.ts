import { combineReducers, configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { KEY_PREFIX, persistStore } from 'redux-persist';
import type { KeyValueStorage } from '../platform/storage';
import { waitForAll } from '../services/scheduling/concurrency';
import { DurableStorage } from './persistence/DurableStorage';
import { persistSlice } from './persistence/persistSlice';
import { agentPersistence, agentSlice } from './slices/agentSlice';
import { clockPersistence, clockSlice } from './slices/clockSlice';
import { contentPersistence, contentSlice } from './slices/contentSlice';
import { identitySlice } from './slices/identitySlice';
import { locationPersistence, locationSlice } from './slices/locationSlice';
import { notificationsPersistence, notificationsSlice } from './slices/notificationsSlice';
import { reportsPersistence, reportsSlice } from './slices/reportsSlice';
import { settingsPersistence, settingsSlice } from './slices/settingsSlice';
import { snapshotsPersistence, snapshotsSlice } from './slices/snapshotsSlice';
import { syncPersistence, syncSlice } from './slices/syncSlice';
import { systemSlice } from './slices/systemSlice';
import { territoryPersistence, territorySlice } from './slices/territorySlice';

type StateOf<Slice> = Slice extends { reducer: Reducer<infer State> } ? State : never;

export interface RootState {
  agent: StateOf<typeof agentSlice>;
  clock: StateOf<typeof clockSlice>;
  content: StateOf<typeof contentSlice>;
  identity: StateOf<typeof identitySlice>;
  location: StateOf<typeof locationSlice>;
  notifications: StateOf<typeof notificationsSlice>;
  reports: StateOf<typeof reportsSlice>;
  settings: StateOf<typeof settingsSlice>;
  snapshots: StateOf<typeof snapshotsSlice>;
  sync: StateOf<typeof syncSlice>;
  system: StateOf<typeof systemSlice>;
  territory: StateOf<typeof territorySlice>;
}

export type AppStore = Store<RootState>;

export interface PersistentStore {
  store: AppStore;
  rehydrated: Promise<void>;
  /** Resolves when the slice (by default, every slice) is stored, and rejects when it cannot be. */
  flushStore: (sliceName?: Exclude<keyof RootState, 'identity' | 'system'>) => Promise<void>;
}

export function createPersistentStore(platformStorage: KeyValueStorage): PersistentStore {
  const storage = new DurableStorage(platformStorage);
  const persistedReducers = {
    agent: persistSlice(agentSlice, agentPersistence, storage),
    clock: persistSlice(clockSlice, clockPersistence, storage),
    content: persistSlice(contentSlice, contentPersistence, storage),
    location: persistSlice(locationSlice, locationPersistence, storage),
    notifications: persistSlice(notificationsSlice, notificationsPersistence, storage),
    reports: persistSlice(reportsSlice, reportsPersistence, storage),
    settings: persistSlice(settingsSlice, settingsPersistence, storage),
    snapshots: persistSlice(snapshotsSlice, snapshotsPersistence, storage),
    sync: persistSlice(syncSlice, syncPersistence, storage),
    territory: persistSlice(territorySlice, territoryPersistence, storage),
  };
  const store = configureStore({
    reducer: combineReducers({
      ...persistedReducers,
      identity: identitySlice.reducer,
      system: systemSlice.reducer,
    }),
    // Both development checks would walk every boundary vertex on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });

  const persistor = persistStore(store);
  const rehydrated = new Promise<void>(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });

  async function flushStore(sliceName?: string): Promise<void> {
    await rehydrated;
    await persistor.flush();
    const names = sliceName ? [sliceName] : Object.keys(persistedReducers);
    await waitForAll(names.map(name => storage.flushItem(KEY_PREFIX + name)));
  }

  return { store, rehydrated, flushStore };
}
