import { setImmediate as flushPromises } from "node:timers/promises";

import { onlineManager } from "@tanstack/react-query";

import { sendRequest } from "../../src/api/transport";
import { restoreSession, startSession } from "../../src/features/session";
import { createRuntime } from "../../src/runtime";
import { createControls } from "../controls";
import demoLogins from "../demo/logins.json";
import { createFakeApi } from "../fakeApi";
import { createFakeServices } from "../fakeServices";
import { nodeCrypto } from "./nodeCrypto";

export { flushPromises };

/** Returns `service` with methods that never settle once `appProcess.isKilled`. */
function bindToProcess(service, appProcess) {
  const callMethod = (name, parameters) =>
    appProcess.isKilled ? new Promise(() => {}) : service[name](...parameters);
  return Object.fromEntries(
    Object.keys(service).map((name) => [name, (...parameters) => callMethod(name, parameters)]),
  );
}

/** The app's session, cache and write queue without screens. It needs Jest's fake timers. */
export function createHeadlessDevice(serviceOverrides = {}) {
  const api = createFakeApi();
  const storedItems = {};
  const services = {
    ...createFakeServices(createControls(), storedItems),
    apiUrl: "https://api.example.com",
    httpAdapter: api.httpAdapter,
    crypto: nodeCrypto,
    files: { deleteCachedFiles() {} },
    ...serviceOverrides,
  };
  let appProcess = {};
  onlineManager.setOnline(true);

  const device = {
    api,
    services,
    storedItems,
    /** Kills the running app, if any, and starts it again. Sets `store` and `queryClient`. */
    launchApp() {
      appProcess.isKilled = true;
      device.offlineData?.closeData();
      appProcess = { isKilled: false };
      const storage = bindToProcess(services.storage, appProcess);
      const secureStorage = bindToProcess(services.secureStorage, appProcess);
      Object.assign(device, createRuntime({ ...services, storage, secureStorage }));
      return device.dispatch(restoreSession());
    },
    async dispatch(action) {
      const result = await device.store.dispatch(action);
      await flushPromises();
      return result;
    },
    async signIn(role = "bench_sales") {
      if (!device.store) await device.launchApp();
      const data = { email: api.users[role].email, password: demoLogins.password };
      const session = await sendRequest({ method: "post", url: "/auth/login", data });
      await device.dispatch(startSession(session));
      return device;
    },
    setOnline(isOnline) {
      api.isReachable = isOnline;
      onlineManager.setOnline(isOnline);
      return flushPromises();
    },
    advanceTime(durationMs) {
      jest.advanceTimersByTime(durationMs);
      return flushPromises();
    },
    getSession: () => device.store.getState().session,
    getWrites: () => device.store.getState().writeQueue.writes,
    listStoredNames: (prefix) => Object.keys(storedItems).filter((name) => name.startsWith(prefix)),
  };
  return device;
}
