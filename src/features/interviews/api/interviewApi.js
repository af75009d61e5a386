import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/**
 * @param {import("../../../api/schema").operations["interviews_list"]["parameters"]["query"]} params
 * @returns {Promise<Schemas["PaginatedInterviewList"]>}
 */
export function fetchInterviewPage(params) {
  return httpClient.get("/interviews", { params });
}

/** @returns {Promise<Schemas["Interview"]>} */
export function fetchInterview(interviewId) {
  return httpClient.get(`/interviews/${interviewId}`);
}

/** @returns {Promise<Schemas["InterviewClashes"]>} */
export function fetchClashes(params) {
  return httpClient.get("/interviews/clashes", { params });
}
