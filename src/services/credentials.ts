import * as v from 'valibot';
import type { Platform } from '../platform/Platform';
import type { DeviceCredentials } from '../platform/pushGateway';
import { createUuid } from './uuid';

const KEYCHAIN_KEY = 'deviceCredentials';
const SECRET_BYTE_COUNT = 32;

const storedCredentialsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ deviceId: v.string(), deviceSecret: v.string() }),
);

/** Replaces any stored credentials. */
export async function createCredentials(platform: Platform): Promise<DeviceCredentials> {
  const secretBytes = Array.from(platform.getRandomBytes(SECRET_BYTE_COUNT));
  const credentials = {
    deviceId: createUuid(platform),
    deviceSecret: secretBytes.map(byte => byte.toString(16).padStart(2, '0')).join(''),
  };
  await platform.keychain.setItem(KEYCHAIN_KEY, JSON.stringify(credentials));
  return credentials;
}

/** Creates them on the first launch. A keychain failure rejects, and so never replaces them. */
export async function loadCredentials(platform: Platform): Promise<DeviceCredentials> {
  const stored = v.safeParse(
    storedCredentialsSchema,
    await platform.keychain.getItem(KEYCHAIN_KEY),
  );
  return stored.success ? stored.output : createCredentials(platform);
}
