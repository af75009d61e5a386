import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/**
 * @param {Schemas["PushTokenRequest"]} data
 * @returns {Promise<Schemas["PushRegistration"]>}
 */
export function postPushToken(data) {
  return httpClient.post("/me/push-token", data);
}

/** Returns { id, startsAt } of the next 50 open interviews. iOS keeps 64 scheduled notices. */
export async function fetchUpcomingStartTimes(userId) {
  const params = { period: "upcoming", outcome: "scheduled", userId };
  const { results } = await httpClient.get("/interviews", { params });
  return results.map(({ id, startsAt }) => ({ id, startsAt }));
}
