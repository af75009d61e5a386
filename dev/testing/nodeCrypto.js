import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** The crypto service for Jest. Unlike Web Crypto, it finishes inside the caller's act() scope. */
export const nodeCrypto = {
  createId: () => randomUUID(),
  createKey: async () => randomBytes(32).toString("base64"),

  async encryptText(text, key) {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(key, "base64"), iv);
    const parts = [iv, cipher.update(text), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString("base64");
  },

  async decryptText(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, "base64");
    const iv = bytes.subarray(0, IV_LENGTH);
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, "base64"), iv);
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    const parts = [decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)), decipher.final()];
    return Buffer.concat(parts).toString();
  },
};
