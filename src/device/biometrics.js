import { AuthenticationType, supportedAuthenticationTypesAsync } from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

const ITEM_NAME = "biometricKey";
const ITEM_OPTIONS = {
  // SecureStore cannot mix authenticated and plain items in one keychainService.
  keychainService: "biometric",
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

async function getMethod() {
  const types = await supportedAuthenticationTypesAsync();
  const isIos = Platform.OS === "ios";
  if (types.includes(AuthenticationType.FINGERPRINT)) return isIos ? "touchId" : "fingerprint";
  if (types.includes(AuthenticationType.FACIAL_RECOGNITION)) return isIos ? "faceId" : "face";
  return "other";
}

function isLockout(error) {
  // Android names a lockout in the message. iOS reports biometrics as unusable during one.
  return /lockout/i.test(error.message) || !SecureStore.canUseBiometricAuthentication();
}

/** Keeps one encryption key that the operating system releases only after a biometric match. */
export const biometrics = {
  getSupport: async () => ({
    method: await getMethod(),
    isAvailable: SecureStore.canUseBiometricAuthentication(),
  }),

  /** Shows one prompt, and rejects when it does not succeed. */
  async storeKey(key, authenticationPrompt) {
    const options = { ...ITEM_OPTIONS, authenticationPrompt };
    // iOS would prompt to update an existing item.
    await biometrics.deleteKey();
    await SecureStore.setItemAsync(ITEM_NAME, key, options);
    // iOS adds an item without a prompt. Reading it asks for the Face ID permission and a match.
    if (Platform.OS === "ios" && (await SecureStore.getItemAsync(ITEM_NAME, options)) !== key) {
      throw new Error(`The keychain did not return the stored ${ITEM_NAME}`);
    }
  },

  /** Shows one prompt. Resolves to { key }, or to { failure }: mismatch, lockout or invalidated. */
  async readKey(authenticationPrompt) {
    try {
      const options = { ...ITEM_OPTIONS, authenticationPrompt };
      const key = await SecureStore.getItemAsync(ITEM_NAME, options);
      // Both platforms return null once the enrolled faces or fingers have changed.
      return key ? { key } : { failure: "invalidated" };
    } catch (error) {
      return { failure: isLockout(error) ? "lockout" : "mismatch" };
    }
  },

  deleteKey: () => SecureStore.deleteItemAsync(ITEM_NAME, ITEM_OPTIONS),
};
