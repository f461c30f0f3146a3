import { getRandomValues, randomUUID } from 'expo-crypto';

export const random = {
  // Not `getRandomBytes`: in development it can fall back to Math.random.
  getBytes: (count) => getRandomValues(new Uint8Array(count)),
  createUuid: () => randomUUID(),
};
