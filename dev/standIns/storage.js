/**
 * Key-value storage in memory, for both `storage` and `secureStorage`.
 * `onChange` receives all entries after each write, so that a browser can keep them across a reload.
 */
export function createStorage({ entries = {}, onChange } = {}) {
  const values = new Map(Object.entries(entries));
  let isFull = false;

  const getEntries = () => Object.fromEntries(values);
  const readValue = (key) => values.get(key) ?? null;

  async function multiRemove(keys) {
    keys.forEach((key) => values.delete(key));
    onChange?.(getEntries());
  }

  return {
    getItem: async (key) => readValue(key),
    async setItem(key, value) {
      if (typeof value !== 'string') throw new TypeError(`value of key "${key}" must be a string`);
      if (isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      values.set(key, value);
      onChange?.(getEntries());
    },
    removeItem: (key) => multiRemove([key]),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiRemove,

    getEntries,
    setFull(value) {
      isFull = value;
    },
  };
}
