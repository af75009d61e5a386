import { createRecord } from "../../src/features/sync/lib/writeActions";
import { createTestResource } from "./writeServer";

export const candidates = createTestResource("candidates");
export const CANDIDATE_FIELDS = { fullName: "Wei Chen", skills: ["Python"], rate: 60 };

export function saveCandidate(device, fields) {
  return device.dispatch(createRecord(candidates, { ...CANDIDATE_FIELDS, ...fields }));
}

export function cacheQuery(device, queryKey, data) {
  device.queryClient.setQueryData(queryKey, data);
  return device.advanceTime(1000);
}

/** Leaves one cached query and one queued write, with the server reachable and no send due. */
export async function storeOfflineWork(device) {
  await cacheQuery(device, ["home"], { candidateName: "Arjun Rao" });
  await device.setOnline(false);
  await saveCandidate(device);
  device.api.isReachable = true;
}
