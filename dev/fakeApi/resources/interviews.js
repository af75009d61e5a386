import { buildRowMetadata } from "../tableRoutes";

const DAY_MS = 86_400_000;

export const tables = {
  interviews: (fields, user) => ({
    ...buildRowMetadata(user),
    userId: user.id,
    supportUserId: null,
    candidateId: crypto.randomUUID(),
    candidateName: "Arjun Rao",
    submissionId: null,
    client: "Halden Bank",
    vendorName: "Brightpath",
    round: "r1",
    startsAt: new Date(Date.now() + DAY_MS).toISOString(),
    timeZone: "America/New_York",
    durationMinutes: 60,
    mode: "video",
    meetingUrl: "https://meet.example/482",
    note: "",
    outcome: "scheduled",
    ...fields,
  }),
};

export const routes = {
  "GET /interviews/clashes": () => ({
    data: { isCandidateBusy: false, candidateInterview: null, supportAvailability: null },
  }),
};

export function buildHomeFields(request, api) {
  return { currentInterviews: [], upcomingInterviews: api.tables.interviews };
}
