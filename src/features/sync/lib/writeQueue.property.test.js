import {
  array,
  assert,
  asyncProperty,
  constant,
  constantFrom,
  nat,
  oneof,
  tuple,
} from "fast-check";

import { createHeadlessDevice, flushPromises } from "../../../../dev/testing/headlessDevice";
import { createTestResource, installWriteServer } from "../../../../dev/testing/writeServer";
import { listDependentWrites } from "./queuedWrites";
import { createRecord, updateRecord } from "./writeActions";

const SEED = 20270314;
const SCHEDULE_COUNT = 1000;
const candidates = createTestResource("candidates");
const submissions = createTestResource("submissions");

const outcomes = constantFrom("reply", "reply", "lostReply", "lostRequest", 500, 429);
const steps = oneof(
  tuple(constant("createCandidate"), constantFrom(60, 60, 60, 900)),
  { weight: 2, arbitrary: tuple(constantFrom("editCandidate", "createSubmission"), nat(5)) },
  { weight: 3, arbitrary: tuple(constant("answerRequest"), outcomes) },
  tuple(constant("setOnline"), constantFrom(true, true, false)),
  tuple(constantFrom("restartApp", "expireToken", "advanceTime")),
);

/** Each saved write has one field with a unique name, its marker, by which the test finds it. */
function createSimulation(device, server) {
  const savedMarkers = [];
  const savedCandidates = [];

  async function saveWrite(createAction) {
    const marker = `marker${savedMarkers.length}`;
    const result = await device.dispatch(createAction({ [marker]: true }));
    savedMarkers.push(marker);
    return result;
  }

  const simulation = {
    savedMarkers,
    async createCandidate(rate) {
      const id = await saveWrite((fields) => createRecord(candidates, { ...fields, rate }));
      savedCandidates.push({ id, updatedAt: device.getWrites().at(-1).updatedAt });
    },
    async selectCandidate(index) {
      if (savedCandidates.length === 0) await simulation.createCandidate(60);
      return savedCandidates[index % savedCandidates.length];
    },
    async editCandidate(index) {
      const candidate = await simulation.selectCandidate(index);
      await saveWrite((fields) => updateRecord(candidates, candidate, fields));
      candidate.updatedAt = device.getWrites().at(-1).updatedAt;
    },
    async createSubmission(index) {
      const { id } = await simulation.selectCandidate(index);
      await saveWrite((fields) => createRecord(submissions, { ...fields, candidateId: id }));
    },
    answerRequest: server.answerRequest,
    setOnline: device.setOnline,
    restartApp: device.launchApp,
    expireToken: () => device.api.usersByAccessToken.clear(),
    advanceTime: () => device.advanceTime(60_000),
  };
  return simulation;
}

// A correction appends its fields to the refused write, so a write's own marker is its first.
function getMarker(fields) {
  return Object.keys(fields).find((name) => name.startsWith("marker"));
}

async function checkSchedule(schedule) {
  const device = await createHeadlessDevice().signIn();
  const server = installWriteServer(device.api, { isManual: true });
  const simulation = createSimulation(device, server);
  for (const [stepName, parameter] of [...schedule, ["setOnline", true], ["advanceTime"]]) {
    await simulation[stepName](parameter);
    await flushPromises();
  }
  while (server.waitingRequests.length > 0) {
    server.answerRequest();
    await flushPromises();
  }
  device.offlineData.closeData();

  const writes = device.getWrites();
  const refusedWrites = writes.filter(({ refusal }) => refusal?.code === "validation_error");
  const refusedMarkers = refusedWrites
    .flatMap((write) => [write, ...listDependentWrites(writes, write)])
    .map((write) => getMarker(write.fields));
  expect(server.appliedBodies.map(getMarker)).toEqual(
    simulation.savedMarkers.filter((marker) => !refusedMarkers.includes(marker)),
  );
  expect(writes).toHaveLength(refusedMarkers.length);
}

it("applies each saved write once and in order, or keeps it behind a visible refusal", async () => {
  jest.useFakeTimers();
  const schedules = array(steps, { minLength: 4, maxLength: 20, size: "max" });

  await assert(asyncProperty(schedules, checkSchedule), { seed: SEED, numRuns: SCHEDULE_COUNT });
});
