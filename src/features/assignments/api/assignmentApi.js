import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["PaginatedAssignmentList"]>} */
export function fetchAssignmentPage(params) {
  return httpClient.get("/assignments", { params });
}

/**
 * @param {Schemas["AssignmentBatchRequest"]} data
 * @returns {Promise<Schemas["AssignmentResult"]>}
 */
export function postAssignments(data) {
  return httpClient.post("/admin/assignments", data);
}
