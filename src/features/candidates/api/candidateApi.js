import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

const FILE_TIMEOUT_MS = 120_000;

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
  const formData = new FormData();
  formData.append("file", formDataPart);
  return httpClient.post(`/candidates/${candidateId}/resume`, formData, {
    headers: { "Content-Type": "multipart/form-data" },
    timeout: FILE_TIMEOUT_MS,
  });
}

/** @returns {Promise<ArrayBuffer>} */
export function downloadResume(candidateId) {
  return httpClient.get(`/candidates/${candidateId}/resume`, {
    responseType: "arraybuffer",
    timeout: FILE_TIMEOUT_MS,
  });
}

export function deleteResume(candidateId) {
  return httpClient.delete(`/candidates/${candidateId}/resume`);
}
