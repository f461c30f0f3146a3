import * as Crypto from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import { random } from '../../adapters/random';
import { secureStorage } from '../../adapters/secureStorage';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(7) }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test.each([
  ['getItem', SecureStore.getItemAsync, ['key']],
  ['setItem', SecureStore.setItemAsync, ['key', 'value']],
  ['removeItem', SecureStore.deleteItemAsync, ['key']],
])('%s uses items that no backup carries to another phone', async (method, libraryMethod, args) => {
  await secureStorage[method](...args);

  expect(libraryMethod).toHaveBeenCalledWith(...args, { keychainAccessible: 6 });
});

test('random bytes come from getRandomValues', () => {
  expect([...random.getBytes(3)]).toEqual([7, 7, 7]);
});

test('installs getRandomValues as the global that @noble/curves reads', () => {
  const nodeCrypto = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  delete globalThis.crypto;

  require('../../adapters/installCrypto');
  const installedFunction = globalThis.crypto.getRandomValues;
  Object.defineProperty(globalThis, 'crypto', nodeCrypto);

  expect(installedFunction).toBe(Crypto.getRandomValues);
});
