import { createMutex } from "../../../helpers/mutex";

const ITEM_NAME = "refreshToken";

/**
 * Keeps the refresh token in secure storage, encrypted under the biometric key when biometric
 * unlock is on and under the device key otherwise. The biometric key stays in memory after an
 * unlock, so storing a rotated token shows no prompt.
 */
export function createTokenStorage({ secureStorage, biometrics }, storage) {
  const runExclusive = createMutex();
  let current = { refreshToken: null, biometricKey: null };

  async function readItem() {
    return JSON.parse(await secureStorage.getItem(ITEM_NAME));
  }

  function updateItem(changes) {
    return runExclusive(async () => {
      const { refreshToken, biometricKey } = { ...current, ...changes };
      const ciphertext = await storage.encryptValue(refreshToken, biometricKey);
      const item = { isBiometric: biometricKey !== null, ciphertext };
      await secureStorage.setItem(ITEM_NAME, JSON.stringify(item));
      current = { refreshToken, biometricKey };
    });
  }

  return {
    async isLocked() {
      const item = await readItem().catch(() => null);
      return Boolean(item?.isBiometric);
    },

    /** Resolves to null when the token is missing or `biometricKey` does not decrypt it. */
    async loadToken(biometricKey = null) {
      const refreshToken = await readItem()
        .then((item) => storage.decryptValue(item?.ciphertext, biometricKey))
        .catch(() => null);
      current = { refreshToken, biometricKey };
      return refreshToken;
    },

    saveToken: (refreshToken) => updateItem({ refreshToken }),

    /** Encrypts the token under `biometricKey`, or under the device key for null. */
    setBiometricKey: (biometricKey) => updateItem({ biometricKey }),

    eraseToken: () =>
      runExclusive(async () => {
        current = { refreshToken: null, biometricKey: null };
        await secureStorage.removeItem(ITEM_NAME);
        await biometrics.deleteKey();
      }),
  };
}
