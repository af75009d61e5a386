import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["PaginatedFeedbackList"]>} */
export function fetchFeedbackPage(params) {
  return httpClient.get("/feedback", { params });
}

/** @returns {Promise<Schemas["Feedback"]>} */
export function fetchFeedback(feedbackId) {
  return httpClient.get(`/feedback/${feedbackId}`);
}

/**
 * @param {Schemas["FeedbackRequest"]} data
 * @returns {Promise<Schemas["Feedback"]>}
 */
export function postFeedback(data) {
  return httpClient.post("/feedback", data);
}
