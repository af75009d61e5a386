import { buildRequestFields, createPendingCountRoute } from "../reviewedRequests";

export const tables = {
  leave: (fields, user) => ({
    ...buildRequestFields(user),
    type: "casual",
    startDate: "2027-07-06",
    endDate: "2027-07-06",
    halfDay: false,
    dayCount: 1,
    overlaps: [],
    ...fields,
  }),
};

export const routes = {
  ...createPendingCountRoute("leave"),
  "GET /leave/summary": () => ({
    data: { year: 2027, dayCountsByType: { casual: 0, sick: 0, earned: 0, unpaid: 0 } },
  }),
};
