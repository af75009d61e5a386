import { describeStartTime, getInterviewPhase } from "./interviewTimes";

describe("describeStartTime", () => {
  const interview = { startsAt: "2027-07-14T22:00Z", timeZone: "America/Los_Angeles" };
  beforeAll(() => jest.useFakeTimers({ now: new Date("2027-07-01T12:00Z") }));
  afterAll(() => jest.useRealTimers());

  it("has the time in both zones", () => {
    expect(describeStartTime(interview, { deviceTimeZone: "America/New_York" })).toEqual({
      zoneTime: "3:00 PM PT",
      deviceTime: "6:00 PM ET",
    });
  });

  it("omits the device time when its clock reads the same", () => {
    expect(describeStartTime(interview, { deviceTimeZone: "America/Phoenix" })).toEqual({
      zoneTime: "3:00 PM PT",
      deviceTime: null,
    });
  });

  it("has both dates when they differ", () => {
    expect(describeStartTime(interview, { deviceTimeZone: "Asia/Calcutta" })).toEqual({
      zoneTime: "Jul 14, 3:00 PM PT",
      deviceTime: "Jul 15, 3:30 AM IST",
    });
  });
});

describe("getInterviewPhase", () => {
  it.each([
    ["scheduled", "18:00", "upcoming"],
    ["scheduled", "18:01", "current"],
    ["scheduled", "19:00", "ended"],
    ["cancelled", "18:01", "closed"],
  ])("of a %s 18:00 interview at %s is %s", (outcome, time, expected) => {
    const interview = { startsAt: "2027-04-15T18:00Z", durationMinutes: 60, outcome };

    expect(getInterviewPhase(interview, new Date(`2027-04-15T${time}Z`))).toBe(expected);
  });
});
