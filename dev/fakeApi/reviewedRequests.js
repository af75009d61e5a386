import { buildRowMetadata } from "./tableRoutes";

/** Returns the fields that leave requests and corrections share. */
export function buildRequestFields(user) {
  return {
    ...buildRowMetadata(user),
    userId: user.id,
    userName: user.fullName,
    userRole: user.role,
    reason: "Family visit",
    status: "pending",
    reviewerId: null,
    reviewerName: null,
    reviewerComment: "",
  };
}

export function createPendingCountRoute(tableName) {
  return {
    [`GET /${tableName}/pending-count`]: (request, api) => ({
      data: { count: api.tables[tableName].filter(({ status }) => status === "pending").length },
    }),
  };
}
