export const CACHE_PREFIX = "cache/";

// Lengths count JSON characters. AsyncStorage on Android holds 6 MB, and 2 MB in one row.
export const MAX_ENTRY_LENGTH = 450_000;
const MAX_TOTAL_LENGTH = 1_500_000;
const MAX_ENTRY_COUNT = 200;

/**
 * The storage of the query persister. Over a limit, it evicts the least recently written entries,
 * those for which `isInUse(key)` last, and calls `onEvict(key)`. Items have random names, because
 * a key can contain text that the user typed.
 */
export function createBoundedStorage({ storage, createId, isInUse, onEvict }) {
  // Maps a key to { name, length }, in order of writing.
  const itemsByKey = new Map();

  async function removeItem(key) {
    const item = itemsByKey.get(key);
    itemsByKey.delete(key);
    if (item) await storage.removeItem(item.name);
  }

  function isOverLimit() {
    const totalLength = [...itemsByKey.values()].reduce((sum, { length }) => sum + length, 0);
    return itemsByKey.size > MAX_ENTRY_COUNT || totalLength > MAX_TOTAL_LENGTH;
  }

  function evictItems() {
    const removals = [];
    while (isOverLimit()) {
      const keys = [...itemsByKey.keys()];
      const evictedKey = keys.find((key) => !isInUse(key)) ?? keys[0];
      removals.push(removeItem(evictedKey));
      onEvict(evictedKey);
    }
    return Promise.all(removals);
  }

  async function setItem(key, value) {
    const { length } = JSON.stringify(value);
    if (length > MAX_ENTRY_LENGTH) return removeItem(key);
    const name = itemsByKey.get(key)?.name ?? CACHE_PREFIX + createId();
    itemsByKey.delete(key);
    itemsByKey.set(key, { name, length });
    const item = { key, value, length, storedAt: Date.now() };
    return Promise.all([storage.setItem(name, item), evictItems()]);
  }

  async function listEntries() {
    const storedEntries = await storage.listEntries(CACHE_PREFIX);
    for (const [name, item] of storedEntries) {
      if (!item) await storage.removeItem(name);
    }
    const items = storedEntries
      .flatMap(([name, item]) => (item ? { ...item, name } : []))
      .sort((first, second) => first.storedAt - second.storedAt);
    for (const { key, name, length } of items) itemsByKey.set(key, { name, length });
    return items.map(({ key, value }) => [key, value]);
  }

  return { setItem, removeItem, entries: listEntries };
}
