import { p256 } from '@noble/curves/nist.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

export const KEY_SEED_BYTE_COUNT = p256.lengths.seed;

/** Derives a P-256 key pair from `seed`. `publicKey` is the base64 of the uncompressed point. */
export function createKeyPair(seed) {
  const secretKey = p256.utils.randomSecretKey(seed);
  return {
    secretKey: base64.encode(secretKey),
    publicKey: base64.encode(p256.getPublicKey(secretKey, false)),
  };
}

/** Returns the base64 of the 64-byte r‖s ECDSA signature over the SHA-256 of `message`. */
export function signMessage(message, secretKey) {
  const options = { prehash: true, format: 'compact' };
  return base64.encode(p256.sign(utf8ToBytes(message), base64.decode(secretKey), options));
}
