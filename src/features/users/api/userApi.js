import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/**
 * @param {import("../../../api/schema").operations["admin_users_list"]["parameters"]["query"]} params
 * @returns {Promise<Schemas["PaginatedAdminUserList"]>}
 */
export function fetchUserPage(params) {
  return httpClient.get("/admin/users", { params });
}

/** @returns {Promise<Schemas["AdminUser"]>} */
export function fetchUser(userId) {
  return httpClient.get(`/admin/users/${userId}`);
}

/** @returns {Promise<Schemas["OpenWork"]>} */
export function fetchOpenWork(userId) {
  return httpClient.get(`/admin/users/${userId}/open-work`);
}

/**
 * @param {Schemas["InvitedUserRequest"]} fields
 * @returns {Promise<Schemas["InvitedUser"]>}
 */
export function postUser(fields) {
  return httpClient.post("/admin/users", fields);
}

/** @returns {Promise<Schemas["InvitedUser"]>} */
export function postInviteResend(userId) {
  return httpClient.post(`/admin/users/${userId}/resend-invite`);
}

/**
 * @param {string} userId
 * @param {Schemas["PatchedUserUpdateRequest"]} changes
 * @returns {Promise<Schemas["AdminUser"]>}
 */
export function patchUser(userId, changes) {
  return httpClient.patch(`/admin/users/${userId}`, changes);
}
