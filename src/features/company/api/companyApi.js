import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Company"]>} */
export function fetchCompany() {
  return httpClient.get("/admin/company");
}

/**
 * @param {Schemas["PatchedCompanyRequest"]} changes
 * @returns {Promise<Schemas["Company"]>}
 */
export function patchCompany(changes) {
  return httpClient.patch("/admin/company", changes);
}
