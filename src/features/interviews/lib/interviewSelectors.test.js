import { findFollowUp, groupHomeInterviews } from "./interviewSelectors";

function buildInterview(day, fields = {}) {
  return {
    id: day,
    client: "Halden Bank",
    submissionId: "submission-1",
    startsAt: `2027-04-${day}T18:00Z`,
    durationMinutes: 60,
    outcome: "scheduled",
    ...fields,
  };
}

describe("findFollowUp", () => {
  const interview = buildInterview(15, { outcome: "cleared" });

  it("returns the earliest later interview", () => {
    const rows = [buildInterview(22), buildInterview(19), interview, buildInterview(12)];

    expect(findFollowUp(interview, rows).id).toBe(19);
  });

  it("matches an interview without a submission by its client", () => {
    const rows = [buildInterview(19, { submissionId: null, client: "halden bank" })];

    expect(findFollowUp(interview, rows).id).toBe(19);
  });

  it.each([{ outcome: "cancelled" }, { submissionId: "submission-2" }])("ignores %j", (fields) => {
    expect(findFollowUp(interview, [buildInterview(19, fields)])).toBeUndefined();
  });
});

describe("groupHomeInterviews", () => {
  const now = new Date("2027-04-15T12:00Z");

  it("keeps the five earliest upcoming interviews", () => {
    const interviews = [17, 18, 19, 20, 21, 16].map((day) => buildInterview(day));

    const { upcoming } = groupHomeInterviews(interviews, now);

    expect(upcoming.map(({ id }) => id)).toEqual([16, 17, 18, 19, 20]);
  });

  it("omits an ended interview that has an outcome", () => {
    const interviews = [buildInterview(13), buildInterview(14, { outcome: "cleared" })];

    const { ended } = groupHomeInterviews(interviews, now);

    expect(ended.map(({ id }) => id)).toEqual([13]);
  });
});
