import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, and @noble/curves reads its randomness from this global.
globalThis.crypto = { getRandomValues };
