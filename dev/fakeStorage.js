/** AsyncStorage's interface over the properties of `storedItems` that start with `prefix`. */
export function createFakeStorage(storedItems, prefix) {
  return {
    getItem: async (key) => storedItems[prefix + key] ?? null,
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
