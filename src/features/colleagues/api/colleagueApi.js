import { httpClient } from "../../../api/httpClient";

/** @returns {Promise<import("../../../api/schema").components["schemas"]["PaginatedColleagueList"]>} */
export function fetchColleaguePage(params) {
  return httpClient.get("/colleagues", { params });
}
