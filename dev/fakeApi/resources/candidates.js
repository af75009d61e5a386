import { buildRowMetadata } from "../tableRoutes";

export const tables = {
  candidates: (fields, user) => ({
    ...buildRowMetadata(user),
    ownerId: user.id,
    fullName: "Arjun Rao",
    jobTitle: "Java Developer",
    skills: ["Java", "AWS"],
    experienceYears: 9,
    visa: "H1B",
    location: "Plano, TX",
    relocate: true,
    rate: 68,
    availableFrom: null,
    status: "available",
    ...fields,
  }),
};

export const routes = {
  "GET /candidates/count": (request, api) => ({ data: { count: api.tables.candidates.length } }),
  "GET /candidates/skills": () => ({ data: { skills: ["Java", "AWS"] } }),
};
