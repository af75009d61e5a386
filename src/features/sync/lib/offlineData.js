import { invalidateTopics } from "../../../api/queryClient";
import { trackClockOffset } from "../../../api/serverClock";
import { writeQueueChanged } from "../../../redux/writeQueueSlice";
import { sendWrite } from "../api/writeApi";
import { CACHE_PREFIX } from "./boundedStorage";
import { createPersistedCache } from "./persistedCache";
import { cacheAcceptedRecords } from "./recordCache";
import { createWriteQueue } from "./writeQueue";
import { createWriteStorage } from "./writeStorage";

const CLOCK_OFFSET_ITEM_NAME = "clockOffset";
const UNREADABLE_MESSAGE = "Couldn't read this phone's storage. Restart Benchline and try again.";

/** Opens and closes the signed-in user's persisted cache and write queue. */
export function createOfflineData({ queryClient, storage, createId, resources }) {
  let user;
  let cache;
  let queue;
  let writeStorage;
  let stopPersisting;
  let stopTrackingClock;

  function createCache(cacheUser) {
    user = cacheUser;
    cache = createPersistedCache({ queryClient, storage, createId, user });
  }

  function eraseCache() {
    stopPersisting?.();
    queryClient.clear();
    return storage.removeEntries(CACHE_PREFIX);
  }

  function handleAccept(results) {
    for (const resource of resources) {
      const records = results
        .filter(({ write }) => write.resourceName === resource.name)
        .map(({ record }) => record);
      if (records.length > 0) cacheAcceptedRecords(queryClient, resource, records, user);
    }
    return cache.waitForFlush();
  }

  async function startTrackingClock() {
    const storedOffsetMs = await storage.getItem(CLOCK_OFFSET_ITEM_NAME);
    // An offset that cannot be stored is measured again by the next response.
    stopTrackingClock = trackClockOffset(storedOffsetMs, (offsetMs) =>
      storage.setItem(CLOCK_OFFSET_ITEM_NAME, offsetMs).catch(() => {}),
    );
  }

  function closeData() {
    queue?.stopSending();
    stopPersisting?.();
    stopTrackingClock?.();
  }

  return {
    async openData(sessionUser, dispatch) {
      closeData();
      queryClient.clear();
      writeStorage = createWriteStorage(storage, sessionUser.id);
      const storedWrites = await writeStorage.loadWrites().catch((cause) => {
        throw new Error(UNREADABLE_MESSAGE, { cause });
      });
      queue = createWriteQueue({
        storedWrites,
        writeStorage,
        sendWrite,
        onChange: (state) => dispatch(writeQueueChanged(state)),
        onAccept: handleAccept,
        onIdle: (topics) => invalidateTopics(queryClient, topics),
      });
      createCache(sessionUser);
      await cache.restoreQueries().catch(eraseCache);
      stopPersisting = cache.startPersisting();
      await startTrackingClock();
    },

    closeData,
    getQueue: () => queue,

    /** Starts an empty cache for `changedUser`, whose role has changed. */
    resetCache(changedUser) {
      // An entry that remains has the previous role's buster, so it is never restored.
      eraseCache().catch(() => {});
      createCache(changedUser);
      stopPersisting = cache.startPersisting();
    },

    async eraseData({ keepsQueue }) {
      closeData();
      await Promise.all([eraseCache(), keepsQueue ? null : writeStorage.removeAllWrites()]);
    },
  };
}
