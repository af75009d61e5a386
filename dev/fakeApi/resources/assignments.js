export const tables = {
  assignments: (fields, user) => ({
    id: crypto.randomUUID(),
    fullName: "Arjun Rao",
    skills: ["Java", "AWS"],
    experienceYears: 9,
    visa: "H1B",
    status: "available",
    ownerId: user.id,
    ownerName: user.fullName,
    assignedByName: "Dana Whitfield",
    assignedAt: new Date().toISOString(),
    ...fields,
  }),
};

export const routes = {
  "POST /admin/assignments": ({ body }) => ({ data: { assignedCount: body.candidateIds.length } }),
};
