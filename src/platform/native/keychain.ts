import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../storage';

const INSTALLATION_MARKER_KEY = 'isKeychainInitialized';

const WRITE_OPTIONS = {
  // Background tasks read the device secret while the phone is locked.
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/** The iOS keychain outlives an uninstall and `storage` does not, so a missing marker reveals one. */
async function clearPreviousInstallation(storage: KeyValueStorage): Promise<void> {
  if ((await storage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    const services = await getAllGenericPasswordServices();
    await Promise.all(services.map(service => resetGenericPassword({ service })));
    await storage.setItem(INSTALLATION_MARKER_KEY, 'true');
  }
}

export function createKeychain(storage: KeyValueStorage): KeyValueStorage {
  let initialization: Promise<void> | null = null;

  function initializeKeychain(): Promise<void> {
    initialization ??= clearPreviousInstallation(storage).catch((error: unknown) => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  return {
    async getItem(key) {
      await initializeKeychain();
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      await initializeKeychain();
      if (!(await setGenericPassword(key, value, { ...WRITE_OPTIONS, service: key }))) {
        throw new Error(`The keychain did not store the key "${key}".`);
      }
    },

    async removeItem(key) {
      await initializeKeychain();
      await resetGenericPassword({ service: key });
    },
  };
}
