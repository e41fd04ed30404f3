import { NativeModules } from 'react-native';

test('returns the bytes of the native generator', () => {
  // Hermes has no `crypto`, so the library installs its own.
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
  globalThis.RN$Bridgeless = true;
  NativeModules.RNGetRandomValues = { getRandomBase64: () => btoa('\x01\x02\x03') };

  const { getRandomBytes } = jest.requireActual('./random');

  expect([...getRandomBytes(3)]).toEqual([1, 2, 3]);
});
