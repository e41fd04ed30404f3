import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistedState,
  persistReducer,
} from 'redux-persist';
import * as v from 'valibot';
import type { Schema } from '../../api/schemas/common';
import type { KeyValueStorage } from '../../platform/storage';

export interface SlicePersistence<State> {
  /** Raise it when a stored field changes shape, and add a migration under the new number. */
  version: number;
  migrations?: MigrationManifest;
  /** The fields to store, each with the schema that validates it on read. */
  fields: { [Field in keyof State]?: Schema<State[Field]> };
}

/** An invalid field is dropped and so takes its initial value. The other fields are kept. */
function keepValidFields<State>(
  state: PersistedState,
  fields: SlicePersistence<State>['fields'],
): PersistedState {
  if (!state) {
    return undefined;
  }
  const validEntries = Object.entries(state).flatMap(([name, value]) => {
    const schema = fields[name as keyof State];
    const result = schema && v.safeParse(schema, value);
    return result?.success ? [[name, result.output] as const] : [];
  });
  return { ...Object.fromEntries(validEntries), _persist: state._persist };
}

/** Stores a slice under a key of its own, so that a corrupt slice never affects another. */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  { version, migrations = {}, fields }: SlicePersistence<State>,
  storage: KeyValueStorage,
): ReturnType<typeof persistReducer<State>> {
  const migrate = createMigrate(migrations);
  return persistReducer<State>(
    {
      key: slice.name,
      version,
      storage,
      whitelist: Object.keys(fields),
      // With a timeout, a slow read is treated as empty and the stored state is then overwritten.
      timeout: 0,
      migrate: async state => keepValidFields<State>(await migrate(state, version), fields),
    },
    slice.reducer,
  );
}
