import { createHeadlessDevice, flushPromises } from "../../../../dev/testing/headlessDevice";
import {
  cacheQuery,
  candidates,
  saveCandidate,
  storeOfflineWork,
} from "../../../../dev/testing/offlineWork";
import { createTestResource, installWriteServer } from "../../../../dev/testing/writeServer";
import { buildQueuedRecords } from "./queuedWrites";
import { createRecord, discardWrite, retryWrite, updateRecord } from "./writeActions";
import { getFixRoute } from "./writeLabels";

const submissions = createTestResource("submissions");
const interviews = createTestResource("interviews");

let device;
let server;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-03-31T20:00:00Z") });
  device = await createHeadlessDevice().signIn();
  server = installWriteServer(device.api);
});

afterEach(() => device.offlineData.closeData());

async function answerRequests(...outcomes) {
  for (const outcome of outcomes) {
    server.answerRequest(outcome);
    await flushPromises();
  }
}

it("sends dependent writes one at a time, in order", async () => {
  server = installWriteServer(device.api, { isManual: true });
  await device.setOnline(false);
  const candidateId = await saveCandidate(device);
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
  await saveCandidate(device);
  await device.setOnline(false);

  await device.launchApp();
  expect(device.getWrites()).toHaveLength(1);
  await device.setOnline(true);
  await answerRequests("lostReply", "reply");

  expect(server.appliedBodies).toHaveLength(1);
  expect(device.getWrites()).toEqual([]);
});

it("keeps the edit of a reassigned candidate and sends an unrelated submission", async () => {
  const [reassignedId, candidateId] = [await saveCandidate(device), await saveCandidate(device)];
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
  await saveCandidate(device);

  for (let second = 0; second < 10; second += 1) await device.advanceTime(1000);
  random.mockRestore();

  // At 0, 1, 3 and 7 s.
  expect(device.api.listRequests("POST /candidates")).toHaveLength(4);
});

it("sends a corrected create and then the write that waited for it", async () => {
  const candidateId = await saveCandidate(device, { rate: 900 });
  const submissionId = await device.dispatch(createRecord(submissions, { candidateId }));

  await device.dispatch(updateRecord(candidates, { id: candidateId }, { rate: 90 }));

  expect([...server.rowsById.values()]).toMatchObject([{ rate: 90 }, { id: submissionId }]);
  expect(device.getWrites()).toEqual([]);
});

it("corrects a refused create on retryWrite with an edit that was queued behind it", async () => {
  await device.setOnline(false);
  const id = await saveCandidate(device, { rate: 900 });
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
  for (let index = 0; index < 20; index += 1) await saveCandidate(device);
  const handleChange = jest.fn();
  device.store.subscribe(handleChange);

  await device.setOnline(true);

  expect(device.getWrites()).toEqual([]);
  expect(handleChange).toHaveBeenCalledTimes(1);
});

it("discards a refused create together with the writes that need it", async () => {
  const candidateId = await saveCandidate(device, { rate: 900 });
  await device.dispatch(createRecord(submissions, { candidateId }));

  await device.dispatch(discardWrite(device.getWrites()[0]));

  expect(device.listStoredNames("storage/write/")).toEqual([]);
  expect(device.api.listRequests("POST /submissions")).toEqual([]);
});

it("applies an outdated edit and the edit after it on retryWrite", async () => {
  const id = await saveCandidate(device);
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

  await expect(saveCandidate(device)).rejects.toThrow("Couldn't save on this phone");

  expect(device.api.listRequests("POST /candidates")).toEqual([]);
});

it("deletes the stored cache to make room for a write", async () => {
  await cacheQuery(device, ["home"], {});
  jest.spyOn(device.services.storage, "setItem").mockRejectedValueOnce(new Error("SQLITE_FULL"));

  await saveCandidate(device);

  expect(server.appliedBodies).toHaveLength(1);
  expect(device.listStoredNames("storage/cache/")).toEqual([]);
});

it("shows a stored write of an unknown format version as refused", async () => {
  await storeOfflineWork(device);
  device.storedItems[device.listStoredNames("storage/write/")[0]] = "2:AAAA";

  await device.launchApp();

  expect(device.getWrites()).toMatchObject([{ refusal: { code: "unreadable" } }]);
});
