import { buildRowMetadata } from "../tableRoutes";

export const tables = {
  requirements: (fields, user) => ({
    ...buildRowMetadata(user),
    createdById: user.id,
    assigneeIds: [user.id],
    client: "Corvia Health",
    vendorName: "Kestrel IT",
    vendorContact: "Joel Marsh",
    jobTitle: "Java Lead",
    jobLocation: "Dallas, TX",
    skills: ["Java", "AWS", "Kafka"],
    rate: 80,
    rateTerms: "c2c",
    status: "open",
    notes: "",
    submissionCount: 0,
    ...fields,
  }),
};

export const routes = {
  "GET /requirements/{id}/matches": (request, api) => ({
    data: {
      matches: api.tables.candidates.map((candidate) => ({
        candidate,
        sharedSkills: candidate.skills,
        isSubmitted: false,
      })),
    },
  }),
};

export function buildHomeFields(request, api) {
  return { assignedRequirements: api.tables.requirements };
}
