import { CACHE_PREFIX } from "./boundedStorage";

const UNREADABLE_WRITE = {
  title: "Unreadable change",
  fields: {},
  refusal: {
    code: "unreadable",
    message: "This change can't be read from your phone's storage. Please enter it again.",
  },
};

/** Stores each queued write of `userId` as its own item, so a save costs the same in any queue. */
export function createWriteStorage(storage, userId) {
  const prefix = `write/${userId}/`;
  const getItemName = (write) => prefix + write.sequence;
  return {
    async loadWrites() {
      const entries = await storage.listEntries(prefix);
      return entries
        .map(([name, write]) => ({
          ...(write ?? UNREADABLE_WRITE),
          sequence: Number(name.slice(prefix.length)),
        }))
        .sort((first, second) => first.sequence - second.sequence);
    },

    async saveWrite(write) {
      const storeItem = () => storage.setItem(getItemName(write), write);
      try {
        // When storage is full, the cache makes room: it can be refetched, and a write cannot.
        await storeItem().catch(() => storage.removeEntries(CACHE_PREFIX).then(storeItem));
      } catch (cause) {
        throw new Error("Couldn't save on this phone. Free up some space and try again.", {
          cause,
        });
      }
    },

    removeWrites: (writes) => storage.removeItems(writes.map(getItemName)),
    removeAllWrites: () => storage.removeEntries(prefix),
  };
}
