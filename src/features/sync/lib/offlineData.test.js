import { AxiosError } from "axios";

import { createHeadlessDevice, flushPromises } from "../../../../dev/testing/headlessDevice";
import { createTestResource, installWriteServer } from "../../../../dev/testing/writeServer";
import { httpClient } from "../../../api/httpClient";
import { signOut, updateCurrentUser } from "../../session/lib/sessionLifecycle";
import { buildQueuedRecords } from "./queuedWrites";
import { readCachedRecords } from "./recordCache";
import { createRecord, discardWrite, retryWrite, updateRecord } from "./writeActions";
import { getFixRoute } from "./writeLabels";

const [candidates, submissions, interviews] = ["candidates", "submissions", "interviews"].map(
  createTestResource,
);
const LIST_KEY = ["candidates", "list", {}];
const FIELDS = { fullName: "Wei Chen", skills: ["Python"], rate: 60 };

let device;
let server;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-03-31T20:00:00Z") });
  device = await createHeadlessDevice().signIn();
  server = installWriteServer(device.api);
});

afterEach(() => device.offlineData.closeData());

function saveCandidate(fields) {
  return device.dispatch(createRecord(candidates, { ...FIELDS, ...fields }));
}

function buildListData(results) {
  return { pages: [{ results, next: null }], pageParams: [null] };
}

function cacheQuery(queryKey, data) {
  device.queryClient.setQueryData(queryKey, data);
  return device.advanceTime(1000);
}

async function answerRequests(...outcomes) {
  for (const outcome of outcomes) {
    server.answerRequest(outcome);
    await flushPromises();
  }
}

function revokeSession(code) {
  device.api.usersByAccessToken.clear();
  device.api.setHandler("POST /auth/refresh", () => ({
    status: 401,
    data: { code, detail: code },
  }));
}

/** Leaves one cached query and one queued write, with the server reachable and no send due. */
async function storeOfflineWork() {
  await cacheQuery(["home"], { candidateName: "Arjun Rao" });
  await device.setOnline(false);
  await saveCandidate();
  device.api.isReachable = true;
}

describe("write queue", () => {
  it("sends dependent writes one at a time, in order", async () => {
    server = installWriteServer(device.api, { isManual: true });
    await device.setOnline(false);
    const candidateId = await saveCandidate();
    const submissionId = await device.dispatch(createRecord(submissions, { candidateId }));
    const interviewId = await device.dispatch(createRecord(interviews, { submissionId }));

    await device.setOnline(true);
    await device.advanceTime(10_000);
    expect(server.waitingRequests).toHaveLength(1);
    await answerRequests("reply", "reply", "reply");

    expect([...server.rowsById.keys()]).toEqual([candidateId, submissionId, interviewId]);
  });

  it("creates one row with its original time after two online events and a lost reply", async () => {
    server = installWriteServer(device.api, { isManual: true });
    await device.setOnline(false);
    await device.dispatch(createRecord(submissions, { submittedAt: "2027-03-31T20:00:00Z" }));
    jest.setSystemTime(new Date("2027-04-02T15:00:00Z"));

    for (const isOnline of [true, false, true]) await device.setOnline(isOnline);
    await answerRequests("lostReply");
    await device.advanceTime(1000);
    await answerRequests("reply");

    expect(server.appliedBodies).toMatchObject([
      { submittedAt: "2027-03-31T20:00:00Z", updatedAt: "2027-03-31T20:00:00.000Z" },
    ]);
    expect(device.getWrites()).toEqual([]);
  });

  it("keeps a write that was in flight when the app was killed, and applies it once", async () => {
    server = installWriteServer(device.api, { isManual: true });
    await saveCandidate();
    await device.setOnline(false);

    await device.launchApp();
    expect(device.getWrites()).toHaveLength(1);
    await device.setOnline(true);
    await answerRequests("lostReply", "reply");

    expect(server.appliedBodies).toHaveLength(1);
    expect(device.getWrites()).toEqual([]);
  });

  it("keeps the edit of a reassigned candidate and sends an unrelated submission", async () => {
    const [reassignedId, candidateId] = [await saveCandidate(), await saveCandidate()];
    await device.setOnline(false);
    await device.dispatch(updateRecord(candidates, { id: reassignedId }, { rate: 70 }));
    const submissionId = await device.dispatch(createRecord(submissions, { candidateId }));
    server.rowsById.delete(reassignedId);

    await device.setOnline(true);

    expect(device.getWrites()).toMatchObject([{ refusal: { code: "not_found" } }]);
    expect(server.rowsById.has(submissionId)).toBe(true);
  });

  it("doubles the retry delay after each 5xx", async () => {
    const random = jest.spyOn(Math, "random").mockReturnValue(0.999);
    device.api.setHandler("POST /candidates", () => ({ status: 503 }));
    await saveCandidate();

    for (let second = 0; second < 10; second += 1) await device.advanceTime(1000);
    random.mockRestore();

    // At 0, 1, 3 and 7 s.
    expect(device.api.listRequests("POST /candidates")).toHaveLength(4);
  });

  it("sends a corrected create and then the write that waited for it", async () => {
    const candidateId = await saveCandidate({ rate: 900 });
    const submissionId = await device.dispatch(createRecord(submissions, { candidateId }));

    await device.dispatch(updateRecord(candidates, { id: candidateId }, { rate: 90 }));

    expect([...server.rowsById.values()]).toMatchObject([{ rate: 90 }, { id: submissionId }]);
    expect(device.getWrites()).toEqual([]);
  });

  it("corrects a refused create on retryWrite with an edit that was queued behind it", async () => {
    await device.setOnline(false);
    const id = await saveCandidate({ rate: 900 });
    await device.dispatch(updateRecord(candidates, { id }, { rate: 90 }));
    await device.setOnline(true);

    await device.dispatch(retryWrite(device.getWrites()[0]));

    expect(server.rowsById.get(id)).toMatchObject({ rate: 90 });
  });

  it("offers the form for a submission whose requirement is no longer available", async () => {
    const id = await device.dispatch(createRecord(submissions, { requirementId: "unassigned" }));

    const writes = device.getWrites();

    expect(getFixRoute(writes[0])).toEqual(["SubmissionForm", { submissionId: id }]);
    expect(buildQueuedRecords(writes, "submissions", [])).toMatchObject([{ syncState: "refused" }]);
  });

  it("shows no row for a reassigned candidate that has two queued edits", async () => {
    await device.setOnline(false);
    const record = { id: device.services.crypto.createId() };
    for (const rate of [70, 80]) await device.dispatch(updateRecord(candidates, record, { rate }));

    await device.setOnline(true);

    expect(buildQueuedRecords(device.getWrites(), "candidates", [])).toEqual([]);
  });

  it("publishes writes that are accepted in quick succession as one change", async () => {
    await device.setOnline(false);
    for (let index = 0; index < 20; index += 1) await saveCandidate();
    const handleChange = jest.fn();
    device.store.subscribe(handleChange);

    await device.setOnline(true);

    expect(device.getWrites()).toEqual([]);
    expect(handleChange).toHaveBeenCalledTimes(1);
  });

  it("discards a refused create together with the writes that need it", async () => {
    const candidateId = await saveCandidate({ rate: 900 });
    await device.dispatch(createRecord(submissions, { candidateId }));

    await device.dispatch(discardWrite(device.getWrites()[0]));

    expect(device.listStoredNames("storage/write/")).toEqual([]);
    expect(device.api.listRequests("POST /submissions")).toEqual([]);
  });

  it("applies an outdated edit and the edit after it on retryWrite", async () => {
    const id = await saveCandidate();
    await device.setOnline(false);
    await device.dispatch(updateRecord(candidates, { id }, { rate: 70 }));
    await device.dispatch(updateRecord(candidates, { id }, { notes: "Prefers remote" }));
    await device.advanceTime(60_000);
    server.rowsById.get(id).updatedAt = new Date().toISOString();
    await device.setOnline(true);

    await device.dispatch(retryWrite(device.getWrites()[0]));

    expect(server.rowsById.get(id)).toMatchObject({ rate: 70, notes: "Prefers remote" });
  });

  it("dates an edit after the version that it changes when the device clock is behind", async () => {
    await device.setOnline(false);
    const record = { id: "1", updatedAt: "2027-03-31T20:05:00.123456Z" };

    await device.dispatch(updateRecord(candidates, record, { rate: 70 }));

    expect(device.getWrites()[0].updatedAt).toBe("2027-03-31T20:05:00.124Z");
  });

  it("rejects a save that cannot be stored, and sends nothing", async () => {
    jest.spyOn(device.services.storage, "setItem").mockRejectedValue(new Error("SQLITE_FULL"));

    await expect(saveCandidate()).rejects.toThrow("Couldn't save on this phone");

    expect(device.api.listRequests("POST /candidates")).toEqual([]);
  });

  it("deletes the stored cache to make room for a write", async () => {
    await cacheQuery(["home"], {});
    jest.spyOn(device.services.storage, "setItem").mockRejectedValueOnce(new Error("SQLITE_FULL"));

    await saveCandidate();

    expect(server.appliedBodies).toHaveLength(1);
    expect(device.listStoredNames("storage/cache/")).toEqual([]);
  });

  it("shows a stored write of an unknown format version as refused", async () => {
    await storeOfflineWork();
    device.storedItems[device.listStoredNames("storage/write/")[0]] = "2:AAAA";

    await device.launchApp();

    expect(device.getWrites()).toMatchObject([{ refusal: { code: "unreadable" } }]);
  });
});

describe("persisted cache", () => {
  it("keeps an accepted record in its cached list across a restart", async () => {
    await cacheQuery(LIST_KEY, buildListData([]));
    await saveCandidate();
    await device.advanceTime(1000);
    await device.setOnline(false);

    await device.launchApp();

    expect(device.queryClient.getQueryData(LIST_KEY)).toMatchObject(buildListData([FIELDS]));
    expect(device.getWrites()).toEqual([]);
  });

  it("keeps an accepted write stored until its cached record is stored", async () => {
    await cacheQuery(LIST_KEY, buildListData([]));
    await saveCandidate();
    await device.setOnline(false);

    await device.launchApp();

    expect(device.getWrites()).toMatchObject([{ fields: FIELDS }]);
  });

  it("reads a record from a list that was loaded after its detail", async () => {
    const detailLoadedAtMs = Date.now();
    await cacheQuery(["candidates", "detail", "1"], { id: "1", rate: 60 });
    await cacheQuery(LIST_KEY, buildListData([{ id: "1", rate: 80 }]));

    const { records } = readCachedRecords(device.queryClient, "candidates", detailLoadedAtMs);

    expect(records).toEqual([{ id: "1", rate: 80 }]);
  });

  it("evicts a prefetched list after newer queries", async () => {
    const prefetchKey = ["prefetch", "candidates", {}];
    await cacheQuery(prefetchKey, buildListData([]));

    for (const index of [0, 1, 2, 3]) await cacheQuery(["large", index], "x".repeat(400_000));

    expect(device.queryClient.getQueryData(prefetchKey)).toBeDefined();
  });

  it("ignores a list response that was requested before a write was accepted", async () => {
    await cacheQuery(LIST_KEY, buildListData([]));
    let resolveFetch;
    const queryFn = () => new Promise((resolve) => (resolveFetch = resolve));
    device.queryClient.query({ queryKey: LIST_KEY, queryFn, staleTime: 0 });
    await saveCandidate();

    resolveFetch(buildListData([]));
    await flushPromises();

    expect(device.queryClient.getQueryData(LIST_KEY)).toMatchObject(buildListData([FIELDS]));
  });

  it("evicts the oldest query beyond the size limit", async () => {
    const indexes = [0, 1, 2, 3];
    for (const index of indexes) await cacheQuery(["large", index], "x".repeat(400_000));

    await device.launchApp();

    const isCached = (index) => device.queryClient.getQueryData(["large", index]) !== undefined;
    expect(indexes.filter(isCached)).toEqual([1, 2, 3]);
  });

  it("drops an unreadable entry and stays signed in", async () => {
    await cacheQuery(["home"], {});
    device.storedItems[device.listStoredNames("storage/cache/")[0]] = "1:AAAA";

    await device.launchApp();

    expect(device.listStoredNames("storage/cache/")).toEqual([]);
    expect(device.getSession().user).not.toBeNull();
  });

  it("is cleared by a role change, which keeps the queue", async () => {
    await storeOfflineWork();

    await device.dispatch(updateCurrentUser({ ...device.getSession().user, role: "support" }));

    expect(device.queryClient.getQueryData(["home"])).toBeUndefined();
    expect(device.listStoredNames("storage/cache/")).toEqual([]);
    expect(device.getWrites()).toHaveLength(1);
  });

  it("leaves no candidate name, search text or token in raw storage", async () => {
    await storeOfflineWork();
    await cacheQuery(["users", { search: "Nadia Saleh" }], []);
    const [{ response }] = device.api.listRequests("POST /auth/login");
    const { accessToken, refreshToken, user } = response.data;
    const secrets = ["Wei Chen", "Arjun Rao", "Nadia Saleh", user.email, accessToken, refreshToken];

    const rawText = Object.entries(device.storedItems)
      .flatMap(([name, value]) => [name, value, Buffer.from(value.split(":").at(-1), "base64")])
      .join("\n");

    expect(device.listStoredNames("storage/cache/")).toHaveLength(2);
    expect(device.listStoredNames("storage/write/")).toHaveLength(1);
    expect(secrets.filter((secret) => rawText.includes(secret))).toEqual([]);
  });
});

describe("session", () => {
  it("erases the token, cache, queue and files at sign-out", async () => {
    const deleteCachedFiles = jest.spyOn(device.services.files, "deleteCachedFiles");
    await storeOfflineWork();
    device.queryClient.setQueryData(["unflushed"], {});

    await device.dispatch(signOut());
    await device.advanceTime(1000);

    expect(device.listStoredNames("").sort()).toEqual(["secure/deviceKey", "storage/company"]);
    expect(deleteCachedFiles).toHaveBeenCalled();
  });

  it("keeps the queue of an expired session for that user's next sign-in", async () => {
    await storeOfflineWork();
    revokeSession("invalid_token");
    await device.setOnline(true);
    expect(device.listStoredNames("storage/cache/")).toEqual([]);

    await device.signIn();

    expect(server.appliedBodies).toMatchObject([FIELDS]);
  });

  it("gives the next user neither the cache nor the queue of an expired session", async () => {
    await storeOfflineWork();
    revokeSession("invalid_token");
    await device.setOnline(true);

    await device.signIn("admin");
    await device.advanceTime(60_000);

    expect(device.queryClient.getQueryData(["home"])).toBeUndefined();
    expect(device.getWrites()).toEqual([]);
    expect(server.appliedBodies).toEqual([]);
  });

  it("gives a colleague in the same role no cache of a session that was never ended", async () => {
    await storeOfflineWork();
    delete device.storedItems["secure/refreshToken"];
    await device.launchApp();
    device.api.users.tech_recruiter.role = "bench_sales";

    await device.signIn("tech_recruiter");

    expect(device.queryClient.getQueryData(["home"])).toBeUndefined();
  });

  it("signs a deactivated user out after one refresh, and erases the queue", async () => {
    await storeOfflineWork();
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
    await saveCandidate();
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
    await storeOfflineWork();
    const itemsBeforeLaunch = { ...device.storedItems };
    jest.spyOn(device.services[serviceName], methodName).mockRejectedValue(new Error("I/O error"));

    await device.launchApp();

    expect(device.getSession()).toMatchObject({ isRestored: true, user: null });
    expect(device.storedItems).toEqual(itemsBeforeLaunch);
  });
});
