import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Rankings"]>} */
export function fetchRankings(params) {
  return httpClient.get("/rankings", { params });
}

/** @returns {Promise<Schemas["PaginatedScoreRecordList"]>} */
export function fetchScoreRecordPage({ userId, ...params }) {
  return httpClient.get(`/rankings/${userId}/records`, { params });
}
