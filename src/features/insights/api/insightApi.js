import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["TeamInsights"]>} */
export function fetchTeamInsights(params) {
  return httpClient.get("/insights", { params });
}

/** @returns {Promise<Schemas["PersonInsights"]>} */
export function fetchPersonInsights(userId, params) {
  return httpClient.get(`/insights/${userId}`, { params });
}

/** @returns {Promise<Schemas["Breakdown"]>} */
export function fetchBreakdown(params) {
  return httpClient.get("/insights/breakdown", { params });
}
