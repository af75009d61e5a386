/** AsyncStorage's interface over the properties of `storedItems` that start with `prefix`. */
export function createFakeStorage(storedItems, prefix) {
  const readItem = (key) => storedItems[prefix + key] ?? null;
  return {
    getItem: async (key) => readItem(key),
    multiGet: async (keys) => keys.map((key) => [key, readItem(key)]),
    async setItem(key, value) {
      storedItems[prefix + key] = value;
    },
    async removeItem(key) {
      delete storedItems[prefix + key];
    },
    async multiRemove(keys) {
      for (const key of keys) delete storedItems[prefix + key];
    },
    getAllKeys: async () =>
      Object.keys(storedItems)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
