import { AxiosError } from "axios";

import { createHeadlessDevice } from "../../../../dev/testing/headlessDevice";
import {
  CANDIDATE_FIELDS,
  saveCandidate,
  storeOfflineWork,
} from "../../../../dev/testing/offlineWork";
import { installWriteServer } from "../../../../dev/testing/writeServer";
import { httpClient } from "../../../api/httpClient";
import { signOut } from "./sessionLifecycle";

let device;
let server;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-03-31T20:00:00Z") });
  device = await createHeadlessDevice().signIn();
  server = installWriteServer(device.api);
});

afterEach(() => device.offlineData.closeData());

function revokeSession(code) {
  device.api.usersByAccessToken.clear();
  device.api.setHandler("POST /auth/refresh", () => ({
    status: 401,
    data: { code, detail: code },
  }));
}

it("erases the token, cache, queue and files at sign-out", async () => {
  const deleteCachedFiles = jest.spyOn(device.services.files, "deleteCachedFiles");
  await storeOfflineWork(device);
  device.queryClient.setQueryData(["unflushed"], {});

  await device.dispatch(signOut());
  await device.advanceTime(1000);

  expect(device.listStoredNames("").sort()).toEqual(["secure/deviceKey", "storage/company"]);
  expect(deleteCachedFiles).toHaveBeenCalled();
});

it("keeps the queue of an expired session for that user's next sign-in", async () => {
  await storeOfflineWork(device);
  revokeSession("invalid_token");
  await device.setOnline(true);
  expect(device.listStoredNames("storage/cache/")).toEqual([]);

  await device.signIn();

  expect(server.appliedBodies).toMatchObject([CANDIDATE_FIELDS]);
});

it("gives the next user neither the cache nor the queue of an expired session", async () => {
  await storeOfflineWork(device);
  revokeSession("invalid_token");
  await device.setOnline(true);

  await device.signIn("admin");
  await device.advanceTime(60_000);

  expect(device.queryClient.getQueryData(["home"])).toBeUndefined();
  expect(device.getWrites()).toEqual([]);
  expect(server.appliedBodies).toEqual([]);
});

it("gives a colleague in the same role no cache of a session that was never ended", async () => {
  await storeOfflineWork(device);
  delete device.storedItems["secure/refreshToken"];
  await device.launchApp();
  device.api.users.tech_recruiter.role = "bench_sales";

  await device.signIn("tech_recruiter");

  expect(device.queryClient.getQueryData(["home"])).toBeUndefined();
});

it("signs a deactivated user out after one refresh, and erases the queue", async () => {
  await storeOfflineWork(device);
  revokeSession("user_deactivated");

  await device.setOnline(true);
  await device.advanceTime(120_000);
  await expect(httpClient.get("/me")).rejects.toMatchObject({ status: 401 });

  expect(device.getSession()).toMatchObject({ user: null, signOutMessage: "user_deactivated" });
  expect(device.api.listRequests("POST /auth/refresh")).toHaveLength(1);
  expect(device.listStoredNames("storage/write/")).toEqual([]);
});

it("stays signed in and sends the queue ten minutes after a lost refresh reply", async () => {
  device.api.usersByAccessToken.clear();
  const refreshTokens = device.api.setHandler("POST /auth/refresh", (request, api) => {
    refreshTokens(request, api);
    throw new AxiosError("Network Error");
  });
  await saveCandidate(device);
  device.api.setHandler("POST /auth/refresh", refreshTokens);

  await device.advanceTime(600_000);

  expect(device.getSession().user).not.toBeNull();
  expect(server.appliedBodies).toHaveLength(1);
});

it("starts signed out after a reinstall that keeps the keychain", async () => {
  for (const name of device.listStoredNames("storage/")) delete device.storedItems[name];

  await device.launchApp();

  expect(device.getSession()).toMatchObject({ isRestored: true, company: null, user: null });
});

it.each([
  ["secureStorage", "getItem"],
  ["storage", "getItem"],
  ["storage", "getAllKeys"],
])("starts signed out and erases nothing while %s.%s fails", async (serviceName, methodName) => {
  await storeOfflineWork(device);
  const itemsBeforeLaunch = { ...device.storedItems };
  jest.spyOn(device.services[serviceName], methodName).mockRejectedValue(new Error("I/O error"));

  await device.launchApp();

  expect(device.getSession()).toMatchObject({ isRestored: true, user: null });
  expect(device.storedItems).toEqual(itemsBeforeLaunch);
});
