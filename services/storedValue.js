const FORMAT_VERSION = 1;

export function encodeStoredValue(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null when `text` is absent, corrupt, of another format version, or fails `isValid`. */
export function decodeStoredValue(text, isValid = () => true) {
  try {
    const { version, data } = JSON.parse(text);
    return version === FORMAT_VERSION && data != null && isValid(data) ? data : null;
  } catch {
    return null;
  }
}

/**
 * One versioned JSON value under `key` in `storage` (plain or secure).
 * Operations run in call order, so a slow write cannot overtake a later write or removal.
 */
export function createStoredValue(storage, key, { isValid } = {}) {
  let lastOperation = Promise.resolve();

  function runInOrder(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  const write = (data) => runInOrder(() => storage.setItem(key, encodeStoredValue(data)));
  const remove = () => runInOrder(() => storage.removeItem(key));
  const readOrThrow = () =>
    runInOrder(async () => decodeStoredValue(await storage.getItem(key), isValid));

  return {
    /** Resolves to null when the value is absent, corrupt or unreadable. */
    read: () => readOrThrow().catch(() => null),
    /** Rejects when the storage fails, for a value that must not be replaced by mistake. */
    readOrThrow,
    write,
    /** For a value that can be fetched again: a full disk must not fail the caller. */
    tryWrite: (data) => write(data).catch(() => {}),
    remove,
    tryRemove: () => remove().catch(() => {}),
  };
}
