import { httpClient } from "../../../api/httpClient";
import { sendRequest } from "../../../api/transport";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["CurrentUser"]>} */
export function fetchCurrentUser() {
  return httpClient.get("/me");
}

/** @param {Schemas["RefreshTokenRequest"]} data */
export function postLogout(data) {
  return sendRequest({ method: "post", url: "/auth/logout", data });
}
