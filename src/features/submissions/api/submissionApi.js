import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */
/** @typedef {import("../../../api/schema").operations} Operations */

/**
 * @param {Operations["submissions_list"]["parameters"]["query"]} params
 * @returns {Promise<Schemas["PaginatedSubmissionList"]>}
 */
export function fetchSubmissionPage(params) {
  return httpClient.get("/submissions", { params });
}

/** @returns {Promise<Schemas["Submission"]>} */
export function fetchSubmission(submissionId) {
  return httpClient.get(`/submissions/${submissionId}`);
}

/** @returns {Promise<Schemas["RecentJobList"]>} */
export function fetchRecentJobs() {
  return httpClient.get("/submissions/recent-jobs");
}

/**
 * @param {Operations["submissions_duplicate_check_retrieve"]["parameters"]["query"]} params
 * @returns {Promise<Schemas["DuplicateCheck"]>}
 */
export function fetchDuplicateCheck(params) {
  return httpClient.get("/submissions/duplicate-check", { params });
}

/**
 * @param {Operations["placements_list"]["parameters"]["query"]} params
 * @returns {Promise<Schemas["PaginatedPlacementList"]>}
 */
export function fetchPlacementPage(params) {
  return httpClient.get("/placements", { params });
}
