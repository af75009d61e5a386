import { createFakeBiometrics } from "./fakeBiometrics";
import { fakeCrypto } from "./fakeCrypto";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { createFakeLocation } from "./fakeLocation";
import { createFakeNetwork } from "./fakeNetwork";
import { createFakePush } from "./fakePush";
import { createFakeStorage } from "./fakeStorage";
import { createFakeSystem } from "./fakeSystem";

/** The stand-ins that the browser preview and Jest share. `storedItems` backs both storages. */
export function createFakeServices(controls, storedItems) {
  return {
    network: createFakeNetwork(controls),
    storage: createFakeStorage(storedItems, "storage/"),
    secureStorage: createFakeStorage(storedItems, "secure/"),
    crypto: fakeCrypto,
    biometrics: createFakeBiometrics(controls, createFakeStorage(storedItems, "biometric/")),
    location: createFakeLocation(controls),
    pushGateway: createFakePush(controls),
    system: createFakeSystem(controls),
    haptics: { playFeedback() {} },
    DateTimePicker: FakeDateTimePicker,
  };
}
