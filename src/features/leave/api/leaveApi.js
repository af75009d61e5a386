import { httpClient } from "../../../api/httpClient";

export const LEAVE_RESOURCE = {
  path: "/leave",
  queryKey: ["leave"],
  topics: ["leave", "attendance"],
  label: "Leave",
  canAdminCancelApproved: true,
};

/** @returns {Promise<import("../../../api/schema").components["schemas"]["LeaveSummary"]>} */
export function fetchLeaveSummary() {
  return httpClient.get("/leave/summary");
}
