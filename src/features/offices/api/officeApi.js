import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["PaginatedAdminOfficeList"]>} */
export function fetchOfficePage(params) {
  return httpClient.get("/admin/offices", { params });
}

/** @returns {Promise<Schemas["AdminOffice"]>} */
export function fetchOffice(officeId) {
  return httpClient.get(`/admin/offices/${officeId}`);
}

export function createOffice(fields) {
  return httpClient.post("/admin/offices", fields);
}

export function updateOffice(officeId, changes) {
  return httpClient.patch(`/admin/offices/${officeId}`, changes);
}

export function deleteOffice(officeId) {
  return httpClient.delete(`/admin/offices/${officeId}`);
}
