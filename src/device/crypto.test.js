import { createFakeStorage } from "../../dev/fakeStorage";
import { nodeCrypto } from "../../dev/testing/nodeCrypto";
import { createEncryptedStorage } from "../helpers/encryptedStorage";
import { crypto } from "./crypto";

// The native module does nothing under Jest, so the library's own Web Crypto module replaces it.
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
  jest.requireActual("expo-crypto/build/aes/ExpoCryptoAES.web"),
);

it("encrypts to standard AES-256-GCM", async () => {
  const key = await crypto.createKey();

  const ciphertext = await crypto.encryptText("Zoë Muñoz", key);

  expect(await nodeCrypto.decryptText(ciphertext, key)).toBe("Zoë Muñoz");
});

it("reads an item of storage format version 1", async () => {
  const storedItems = {
    "secure/deviceKey": Buffer.alloc(32, 7).toString("base64"),
    "storage/user": "1:46fB152C9Aw6rkMTvim8NH8ftNGVbOTA6VPU3YTuRnL1/zGaeWtk5LTYxFw/q16XR+KK0qOY",
  };
  const storage = createEncryptedStorage({
    storage: createFakeStorage(storedItems, "storage/"),
    secureStorage: createFakeStorage(storedItems, "secure/"),
    crypto,
  });

  expect(await storage.getItem("user")).toEqual({ fullName: "Zoë Muñoz" });
});
