import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

/** Renaming the database would discard the stored data of every installation. */
const DATABASE_NAME = 'vigie';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
