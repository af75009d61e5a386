import { buildReminderNotices } from "./notices";

const INTERVIEW = { id: "interview-1", startsAt: "2027-04-15T18:00:00Z" };

function buildRemindersAt(instant) {
  return buildReminderNotices([INTERVIEW], "user-1", Date.parse(instant));
}

describe("buildReminderNotices", () => {
  it("schedules a reminder 30 minutes before the start", () => {
    const [notice] = buildRemindersAt("2027-04-15T12:00:00Z");

    expect(notice.showAtMs).toBe(Date.parse("2027-04-15T17:30:00Z"));
  });

  it("uses the noticeId of the server's reminder", () => {
    const [notice] = buildRemindersAt("2027-04-15T12:00:00Z");

    expect(notice.noticeId).toBe("reminder:interview-1:1807812000");
  });

  it("omits a reminder whose time has passed", () => {
    expect(buildRemindersAt("2027-04-15T17:30:00Z")).toEqual([]);
  });
});
