const IV_LENGTH = 12;
const CHUNK_LENGTH = 8192;

function encodeBase64(bytes) {
  let binaryText = "";
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    binaryText += String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_LENGTH));
  }
  return btoa(binaryText);
}

function decodeBase64(text) {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

function importKey(key) {
  const usages = ["encrypt", "decrypt"];
  return crypto.subtle.importKey("raw", decodeBase64(key), "AES-GCM", false, usages);
}

/** The formats of src/device/crypto.js on Web Crypto. */
export const fakeCrypto = {
  createId: () => crypto.randomUUID(),
  createKey: async () => encodeBase64(crypto.getRandomValues(new Uint8Array(32))),

  async encryptText(text, key) {
    const iv = crypto.getRandomValues(new Uint8Array(IV_LENGTH));
    const bytes = new TextEncoder().encode(text);
    const output = await crypto.subtle.encrypt(
      { name: "AES-GCM", iv },
      await importKey(key),
      bytes,
    );
    return encodeBase64(iv) + encodeBase64(new Uint8Array(output));
  },

  async decryptText(ciphertext, key) {
    const bytes = decodeBase64(ciphertext);
    const output = await crypto.subtle.decrypt(
      { name: "AES-GCM", iv: bytes.subarray(0, IV_LENGTH) },
      await importKey(key),
      bytes.subarray(IV_LENGTH),
    );
    return new TextDecoder().decode(output);
  },
};
