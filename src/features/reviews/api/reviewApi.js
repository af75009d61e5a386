import { httpClient } from "../../../api/httpClient";

/**
 * A kind of request that admins review.
 *
 * @typedef {object} RequestResource
 * @property {string} path
 * @property {string[]} queryKey
 * @property {string[]} topics The topics that a write changes.
 * @property {string} label Names the request in toasts and buttons.
 * @property {boolean} canAdminCancelApproved
 */

/** @param {RequestResource} resource */
export function fetchRequestPage(resource, params) {
  return httpClient.get(resource.path, { params });
}

/** @returns {Promise<import("../../../api/schema").components["schemas"]["RowCount"]>} */
export function fetchPendingCount(resource) {
  return httpClient.get(`${resource.path}/pending-count`);
}

export function createRequest(resource, fields) {
  return httpClient.post(resource.path, fields);
}

/** `decision` is "approve", "reject" or "cancel". */
export function postDecision(resource, { requestId, decision, reviewerComment }) {
  return httpClient.post(`${resource.path}/${requestId}/${decision}`, { reviewerComment });
}
