import { createApiClient, DEMO_COMPANY, expect, test } from "../support/fixtures";

test("a recruiter's interview screens are accessible", async ({ app }) => {
  await app.captureLoadStates("interviews/list", {
    company: DEMO_COMPANY,
    role: "bench_sales",
    routeName: "Interviews",
  });
  const api = await createApiClient(DEMO_COMPANY, "bench_sales");
  const [interview] = (await api.get("/interviews?outcome=scheduled")).results;
  await app.signIn(DEMO_COMPANY, "bench_sales");
  await app.pressControl("Interviews", "tab");
  await app.checkScreen("interviews/upcoming");
  await app.pressControl("Past", "tab");
  await app.checkScreen("interviews/past");
  await app.openScreen("InterviewDetail", { interviewId: interview.id });
  await app.checkScreen("interviews/detail");
  await app.pressControl("Cancel interview");
  await app.checkScreen("interviews/cancel-sheet");
  await app.pressControl("Keep it");
  await app.waitForDialogsToClose();
  await app.pressControl("Reschedule");
  await app.checkScreen("interviews/reschedule-sheet");
  await app.pressControl(/^Pick a new time/);
  await app.checkScreen("interviews/reschedule");
  await app.pressControl("Close");

  await app.openScreen("InterviewForm", { submissionId: interview.submissionId });
  await app.checkScreen("interviews/form");
  // The Swedish format is YYYY-MM-DD HH:mm:ss.
  const wallClock = new Date(interview.startsAt).toLocaleString("sv-SE", {
    timeZone: "America/New_York",
  });
  await app.pickValue("Date", wallClock.slice(0, 10));
  await app.pickValue("Time", wallClock.slice(11, 16));
  await app.fillField("Meeting link", "meet.example/room");
  await app.pressControl("Save interview");
  await expect(app.getText(/has another interview then/)).toBeVisible();
  await app.checkScreen("interviews/form-clash");
});

test("an admin's interview screens are accessible", async ({ app }) => {
  await app.signIn(DEMO_COMPANY, "admin");
  await app.openScreen("Interviews", { needsOutcome: true });
  await app.checkScreen("interviews/admin-needs-outcome");
  await app.page
    .getByRole("button", { name: /Recruiter: / })
    .first()
    .click();
  await app.checkScreen("interviews/admin-detail");
});
