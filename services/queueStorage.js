import { decodeStoredValue, encodeStoredValue } from './storedValue.js';

const getKeyPrefix = (userId) => `queue.${userId}.`;
const getKey = ({ upload }) => getKeyPrefix(upload.userId) + upload.id;

function isQueueEntry({ upload }) {
  return (
    typeof upload.id === 'string' &&
    typeof upload.signature === 'string' &&
    Number.isFinite(Date.parse(upload.scannedAt))
  );
}

/** One storage key per record and user, so that a damaged value affects one record only. */
export function createQueueStorage(storage) {
  return {
    writeEntry: (entry) => storage.setItem(getKey(entry), encodeStoredValue(entry)),
    removeEntry: (entry) => storage.removeItem(getKey(entry)),

    /** An unreadable value stays where it is: a later version of the app may be able to read it. */
    async readEntries(userId) {
      const keys = (await storage.getAllKeys()).filter((key) =>
        key.startsWith(getKeyPrefix(userId)),
      );
      const entries = [];
      const unreadableKeys = [];
      for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
        const entry = decodeStoredValue(text, isQueueEntry);
        if (entry) entries.push(entry);
        else unreadableKeys.push(key);
      }
      return { entries, unreadableKeys };
    },

    /** Moves an unreadable value out of the queue without deleting it. */
    async archiveValue(key) {
      await storage.setItem(`unreadable.${key}`, (await storage.getItem(key)) ?? '');
      await storage.removeItem(key);
    },
  };
}
