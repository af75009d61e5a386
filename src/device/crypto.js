import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from "expo-crypto";

// The 12-byte IV is exactly 16 base64 characters.
const ENCODED_IV_LENGTH = 16;
const TAG_LENGTH = 16;

/** AES-256-GCM. A key is base64, and a ciphertext is the base64 of IV, encrypted bytes and tag. */
export const crypto = {
  createId: randomUUID,

  async createKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded("base64");
  },

  async encryptText(text, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, "base64");
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), key);
    return sealedData.combined("base64");
  },

  async decryptText(ciphertext, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, "base64");
    // On Android, fromCombined rejects base64 and fromParts accepts it.
    const sealedData = AESSealedData.fromParts(
      ciphertext.slice(0, ENCODED_IV_LENGTH),
      ciphertext.slice(ENCODED_IV_LENGTH),
      TAG_LENGTH,
    );
    const text = new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
    // Android returns a zero-filled buffer of Cipher.getOutputSize, which is only an upper bound.
    return text.replace(/\0+$/, "");
  },
};
