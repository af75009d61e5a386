import { createMutex } from "./mutex";

const DEVICE_KEY_NAME = "deviceKey";
const VERSION_PREFIX = "1:";

/**
 * JSON values in AsyncStorage, encrypted under a device key in secure storage. Item names are not
 * encrypted. Operations take effect in call order, so a removal is never undone by an earlier write.
 */
export function createEncryptedStorage({ storage, secureStorage, crypto }) {
  const runExclusive = createMutex();
  let deviceKey = null;

  async function readDeviceKey() {
    deviceKey ??= await secureStorage.getItem(DEVICE_KEY_NAME);
    return deviceKey;
  }

  // Only a write replaces an unreadable key, so a keychain that is locked at launch loses nothing.
  async function getOrCreateDeviceKey() {
    if (await readDeviceKey().catch(() => null)) return deviceKey;
    const newKey = await crypto.createKey();
    await secureStorage.setItem(DEVICE_KEY_NAME, newKey);
    deviceKey = newKey;
    return deviceKey;
  }

  async function encryptValue(value, key) {
    const text = JSON.stringify(value);
    return VERSION_PREFIX + (await crypto.encryptText(text, key ?? (await getOrCreateDeviceKey())));
  }

  async function decryptValue(storedText, key) {
    if (!storedText?.startsWith(VERSION_PREFIX)) return null;
    const ciphertext = storedText.slice(VERSION_PREFIX.length);
    return JSON.parse(await crypto.decryptText(ciphertext, key ?? (await readDeviceKey())));
  }

  async function readValue(name) {
    try {
      return await decryptValue(await storage.getItem(name));
    } catch {
      return null;
    }
  }

  async function listNames(prefix) {
    return (await storage.getAllKeys()).filter((name) => name.startsWith(prefix));
  }

  return {
    /** `key` defaults to the device key. */
    encryptValue: (value, key) => runExclusive(() => encryptValue(value, key)),
    decryptValue,
    /** Resolves to null for an item that is missing or unreadable. */
    getItem: (name) => runExclusive(() => readValue(name)),
    /** Resolves to [name, value] pairs. An unreadable value is null. */
    listEntries: (prefix) =>
      runExclusive(async () => {
        const names = await listNames(prefix);
        return Promise.all(names.map(async (name) => [name, await readValue(name)]));
      }),
    setItem: (name, value) =>
      runExclusive(async () => storage.setItem(name, await encryptValue(value))),
    removeItem: (name) => runExclusive(() => storage.removeItem(name)),
    removeItems: (names) => runExclusive(() => storage.multiRemove(names)),
    removeEntries: (prefix) =>
      runExclusive(async () => {
        const names = await listNames(prefix);
        if (names.length > 0) await storage.multiRemove(names);
      }),
  };
}
