import { httpClient } from "../../../api/httpClient";

/** @returns {Promise<import("../../../api/schema").components["schemas"]["Home"]>} */
export function fetchHome() {
  return httpClient.get("/home");
}
