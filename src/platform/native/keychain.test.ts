import { setGenericPassword } from 'react-native-keychain';
import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { createKeychain } from './keychain';

const mockPasswords = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: async () => [...mockPasswords.keys()],
  getGenericPassword: async ({ service }) =>
    mockPasswords.has(service) && { password: mockPasswords.get(service) },
  setGenericPassword: jest.fn(async (_username, password, { service }) =>
    mockPasswords.set(service, password),
  ),
  resetGenericPassword: async ({ service }) => mockPasswords.delete(service),
}));

let storage;

beforeEach(async () => {
  storage = new FakeKeyValueStorage();
  await createKeychain(storage).setItem('token', 'secret');
});

test('keeps a secret across restarts', async () => {
  expect(await createKeychain(storage).getItem('token')).toBe('secret');
});

test('discards the secrets of a previous installation', async () => {
  expect(await createKeychain(new FakeKeyValueStorage()).getItem('token')).toBeNull();
});

test('keeps the secrets when reading the storage fails', async () => {
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));
  const keychain = createKeychain(storage);

  await expect(keychain.getItem('token')).rejects.toThrow('database is locked');

  expect(await keychain.getItem('token')).toBe('secret');
});

test('removes a secret', async () => {
  await createKeychain(storage).removeItem('token');

  expect(mockPasswords.size).toBe(0);
});

test('stores a secret for this device only, readable while it is locked', () => {
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('rejects when the keychain refuses a write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(createKeychain(storage).setItem('token', 'other')).rejects.toThrow('"token"');
});
