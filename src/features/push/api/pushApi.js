import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/**
 * @param {Schemas["PushTokenRequest"]} data
 * @returns {Promise<Schemas["PushRegistration"]>}
 */
export function postPushToken(data) {
  return httpClient.post("/me/push-token", data);
}
