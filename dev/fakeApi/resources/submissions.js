import { buildRowMetadata } from "../tableRoutes";

function buildJobRow(user) {
  return {
    ...buildRowMetadata(user),
    userId: user.id,
    candidateId: crypto.randomUUID(),
    candidateName: "Arjun Rao",
    vendorName: "Brightpath",
    client: "Halden Bank",
    jobTitle: "Senior Java Developer",
  };
}

export const tables = {
  submissions: (fields, user) => ({
    ...buildJobRow(user),
    requirementId: null,
    vendorContact: "Anne Foster",
    jobLocation: "Charlotte, NC",
    rate: 70,
    submittedAt: new Date().toISOString(),
    status: "submitted",
    startDate: null,
    endDate: null,
    duplicateOfId: null,
    followedUpAt: null,
    ...fields,
  }),
  placements: (fields, user) => ({
    ...buildJobRow(user),
    submissionId: crypto.randomUUID(),
    startDate: "2027-04-05",
    endDate: null,
    ...fields,
  }),
};

export const routes = {
  "GET /submissions/recent-jobs": (request, api) => ({ data: { jobs: api.tables.submissions } }),
  "GET /submissions/duplicate-check": () => ({ data: { duplicateOf: null } }),
};
