import { sendRequest } from "../../../api/transport";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/**
 * @param {Schemas["CompanyCodeRequest"]} data
 * @returns {Promise<Schemas["CompanyCode"]>}
 */
export function postCompanyCode(data) {
  return sendRequest({ method: "post", url: "/auth/company-code", data });
}

/**
 * @param {Schemas["LoginRequest"]} data
 * @returns {Promise<Schemas["Session"]>}
 */
export function postLogin(data) {
  return sendRequest({ method: "post", url: "/auth/login", data });
}
