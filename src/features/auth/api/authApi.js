import { httpClient } from "../../../api/httpClient";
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

/**
 * @param {Schemas["AcceptInviteRequest"]} data
 * @returns {Promise<Schemas["Session"]>}
 */
export function postInviteAcceptance(data) {
  return sendRequest({ method: "post", url: "/auth/accept-invite", data });
}

/** @param {Schemas["AccountRequest"]} data */
export function postResetCodeRequest(data) {
  return sendRequest({ method: "post", url: "/auth/forgot-password", data });
}

/**
 * @param {Schemas["ResetPasswordRequest"]} data
 * @returns {Promise<Schemas["Session"]>}
 */
export function postPasswordReset(data) {
  return sendRequest({ method: "post", url: "/auth/reset-password", data });
}

/** @param {Schemas["ChangePasswordRequest"]} data */
export function postPasswordChange(data) {
  return httpClient.post("/me/password", data);
}

/** @returns {Promise<Schemas["SignUpAvailability"]>} */
export function fetchSignUpAvailability() {
  return sendRequest({ method: "get", url: "/auth/sign-up" });
}

/**
 * @param {Schemas["SignUpRequest"]} data
 * @returns {Promise<Schemas["SignUpToken"]>}
 */
export function postSignUp(data) {
  return sendRequest({ method: "post", url: "/auth/sign-up", data });
}

/**
 * @param {Schemas["SignUpConfirmationRequest"]} data
 * @returns {Promise<Schemas["Session"]>}
 */
export function postSignUpConfirmation(data) {
  return sendRequest({ method: "post", url: "/auth/sign-up/confirm", data });
}
