import { downloadBytes, postFormData } from "../../../api/fileTransfer";
import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/**
 * @param {import("../../../api/schema").operations["candidates_list"]["parameters"]["query"]} params
 * @returns {Promise<Schemas["PaginatedCandidateList"]>}
 */
export function fetchCandidatePage(params) {
  return httpClient.get("/candidates", { params });
}

/** @returns {Promise<Schemas["Candidate"]>} */
export function fetchCandidate(candidateId) {
  return httpClient.get(`/candidates/${candidateId}`);
}

/** @returns {Promise<Schemas["RowCount"]>} */
export function fetchCandidateCount() {
  return httpClient.get("/candidates/count");
}

/** @returns {Promise<Schemas["SkillList"]>} */
export function fetchSkills() {
  return httpClient.get("/candidates/skills");
}

export function deleteCandidate(candidateId) {
  return httpClient.delete(`/candidates/${candidateId}`);
}

/** @returns {Promise<Schemas["PaginatedTimelineEntryList"]>} */
export function fetchTimelinePage(candidateId, params) {
  return httpClient.get(`/candidates/${candidateId}/timeline`, { params });
}

/** @returns {Promise<Schemas["Resume"]>} */
export function uploadResume(candidateId, formDataPart) {
  return postFormData(`/candidates/${candidateId}/resume`, { file: formDataPart });
}

/** @returns {Promise<Uint8Array>} */
export function downloadResume(candidateId) {
  return downloadBytes(`/candidates/${candidateId}/resume`);
}

export function deleteResume(candidateId) {
  return httpClient.delete(`/candidates/${candidateId}/resume`);
}
