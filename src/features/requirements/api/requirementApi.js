import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/**
 * @param {import("../../../api/schema").operations["requirements_list"]["parameters"]["query"]} params
 * @returns {Promise<Schemas["PaginatedRequirementList"]>}
 */
export function fetchRequirementPage(params) {
  return httpClient.get("/requirements", { params });
}

/** @returns {Promise<Schemas["Requirement"]>} */
export function fetchRequirement(requirementId) {
  return httpClient.get(`/requirements/${requirementId}`);
}

/** @returns {Promise<Schemas["CandidateMatchList"]>} */
export function fetchCandidateMatches(requirementId) {
  return httpClient.get(`/requirements/${requirementId}/matches`);
}

/** @param {Schemas["RequirementRequest"]} fields */
export function createRequirement(fields) {
  return httpClient.post("/requirements", fields);
}

/** @param {Schemas["PatchedRequirementRequest"]} changes */
export function updateRequirement(requirementId, changes) {
  return httpClient.patch(`/requirements/${requirementId}`, changes);
}
