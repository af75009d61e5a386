import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["PaginatedHotlistList"]>} */
export function fetchHotlistPage(params) {
  return httpClient.get("/hotlists", { params });
}

/** @returns {Promise<Schemas["Hotlist"]>} */
export function fetchHotlist(hotlistId) {
  return httpClient.get(`/hotlists/${hotlistId}`);
}

/** @returns {Promise<Schemas["HotlistCandidates"]>} */
export function fetchHotlistCandidates(hotlistId) {
  return httpClient.get(`/hotlists/${hotlistId}/candidates`);
}

/** @param {Schemas["HotlistRequest"]} fields */
export function postHotlist(fields) {
  return httpClient.post("/hotlists", fields);
}

/** @param {Schemas["PatchedHotlistRequest"]} changes */
export function patchHotlist(hotlistId, changes) {
  return httpClient.patch(`/hotlists/${hotlistId}`, changes);
}

export function deleteHotlist(hotlistId) {
  return httpClient.delete(`/hotlists/${hotlistId}`);
}
