import { httpClient } from "../../../api/httpClient";

/** @typedef {import("../../../api/schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["PaginatedNotificationList"]>} */
export function fetchNotificationPage(params) {
  return httpClient.get("/notifications", { params });
}

/** @returns {Promise<Schemas["NotificationsHome"]>} */
export function fetchUnreadSummary() {
  return httpClient.get("/notifications/unread");
}

/** Marks the item `notificationId` read, or else every item that matches `filters`. */
export function postRead({ notificationId, ...filters }) {
  if (notificationId) return httpClient.post(`/notifications/${notificationId}/read`);
  return httpClient.post("/notifications/read-all", filters);
}
