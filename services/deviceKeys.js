import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { createKeyPair, KEY_SEED_BYTE_COUNT, signMessage } from '../utils/signature.js';
import { requireStorage } from './apiError.js';
import { createStoredValue } from './storedValue.js';

const isText = (data) => typeof data === 'string';

// Secure storage allows only letters, digits, '.', '-' and '_' in a key.
const hashText = (text) => bytesToHex(sha256(utf8ToBytes(text)));

const createSecret = (secureStorage, key) =>
  createStoredValue(secureStorage, key, { isValid: isText });

export function getStoredInstallationId(secureStorage) {
  return createSecret(secureStorage, 'installationId');
}

export function getStoredSecretKey(secureStorage, publicKey) {
  return createSecret(secureStorage, `deviceKey.${hashText(publicKey)}`);
}

/**
 * This phone's identity and signing keys. A secret key is stored under the hash of its public key,
 * so each account that uses the phone finds its own from what `/me` returns.
 */
export function createDeviceKeys({ secureStorage, random, config }) {
  const storedInstallationId = getStoredInstallationId(secureStorage);
  const readSecretKey = (publicKey) => getStoredSecretKey(secureStorage, publicKey).readOrThrow();
  let foundPublicKey = null;
  let isWarm = false;

  async function getInstallationId() {
    const existingId = await storedInstallationId.readOrThrow();
    if (existingId) return existingId;
    const installationId = random.createUuid();
    await storedInstallationId.write(installationId);
    return installationId;
  }

  async function prepareDevice(storedPublicKey) {
    let publicKey = await storedPublicKey.read();
    if (!publicKey || !(await readSecretKey(publicKey))) {
      const keyPair = createKeyPair(random.getBytes(KEY_SEED_BYTE_COUNT));
      publicKey = keyPair.publicKey;
      await getStoredSecretKey(secureStorage, publicKey).write(keyPair.secretKey);
      await storedPublicKey.write(publicKey);
    }
    return { publicKey, installationId: await getInstallationId(), platform: config.platform };
  }

  return {
    getInstallationId: () => requireStorage(getInstallationId()),

    /**
     * Calls `sendRequest(device)` with a new key that is already in secure storage. Until a request
     * succeeds, each try for `email` gets the same key: the server may have stored it and lost only
     * the response.
     */
    async registerKey(email, sendRequest) {
      const emailHash = hashText(email.trim().toLowerCase());
      const storedPublicKey = createSecret(secureStorage, `pendingKey.${emailHash}`);
      const response = await sendRequest(await requireStorage(prepareDevice(storedPublicKey)));
      await storedPublicKey.tryRemove();
      return response;
    },

    /** Secure storage cannot be read while the phone is locked, so a failure repeats the last answer. */
    async hasKey(publicKey) {
      if (!publicKey) return false;
      try {
        foundPublicKey = (await readSecretKey(publicKey)) ? publicKey : null;
        return foundPublicKey !== null;
      } catch {
        return foundPublicKey === publicKey;
      }
    },

    /** Resolves to the signature, or to null when this phone does not have the key. */
    async sign(message, publicKey) {
      const secretKey = await readSecretKey(publicKey);
      return secretKey && signMessage(message, secretKey);
    },

    /** The first use of the curve builds its tables, which on Hermes takes most of a second. */
    warmUp() {
      if (isWarm) return;
      isWarm = true;
      signMessage('', createKeyPair(random.getBytes(KEY_SEED_BYTE_COUNT)).secretKey);
    },
  };
}
