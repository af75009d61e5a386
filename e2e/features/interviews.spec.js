import { createApiClient, expect, test } from "../support/fixtures";

const FUTURE_DATE = `${new Date().getFullYear() + 1}-06-15`;

async function saveFutureInterview(app) {
  await app.pickValue("Date", FUTURE_DATE);
  await app.pickValue("Time", "10:00");
  await app.pressControl("Save interview");
  await expect(app.getControl("Save interview")).toBeHidden();
}

async function saveCandidateAndSubmission(app) {
  await app.pressControl("Add candidate");
  await app.fillField("Full name", "Wei Chen");
  await app.fillField("Primary skills", "Python");
  await app.fillField("Experience (years)", "6");
  await app.selectOption("Visa", "H1B");
  await app.fillField("Current location", "Edison, NJ");
  await app.pressControl("Save candidate");

  await app.pressControl("Log submission");
  await app.page.getByRole("dialog").getByText("Wei Chen").click();
  await app.waitForDialogsToClose();
  await app.fillField("Vendor company", "Brightpath");
  await app.fillField("Client", "Halden Bank");
  await app.fillField("Job title", "Data Engineer");
  await app.fillField("Job location", "Remote");
  await app.pressControl("Save submission");
}

test("a Support Specialist records an outcome and schedules the next round", async ({
  app,
  company,
}) => {
  const recruiterApi = await createApiClient(company, "bench_sales");
  await recruiterApi.post("/interviews", {
    candidateId: (await recruiterApi.createCandidate()).id,
    supportUserId: company.userIds.support,
    client: "Halden Bank",
    round: "r1",
    startsAt: new Date(Date.now() - 2 * 3_600_000),
    timeZone: "America/Chicago",
    mode: "video",
  });
  await app.signIn(company, "support");

  await app.pressControl(/Arjun Rao · Halden Bank.*R1/);
  await app.pressControl("Record outcome");
  await app.checkScreen("interviews/outcome-sheet");
  await app.pressControl(/^Cleared/, "radio");
  await app.checkScreen("interviews/support-detail-cleared");
  await app.pressControl("Schedule next round");
  await app.checkScreen("interviews/support-next-round");
  await saveFutureInterview(app);

  const { bench_sales: userId, support: supportUserId } = company.userIds;
  await expect
    .poll(async () => (await recruiterApi.get("/interviews")).results)
    .toMatchObject([
      {
        round: "r2",
        outcome: "scheduled",
        startsAt: `${FUTURE_DATE}T15:00:00Z`,
        userId,
        supportUserId,
      },
      { round: "r1", outcome: "cleared" },
    ]);
});

test("a candidate, submission and interview saved offline sync in order, once each", async ({
  app,
  company,
}) => {
  const api = await createApiClient(company, "bench_sales");
  await app.signIn(company, "bench_sales");
  await app.pressControl("Candidates", "tab");
  await expect(app.getControl("Add candidate")).toBeVisible();
  await app.setControl("connection", "Offline");
  await saveCandidateAndSubmission(app);
  await app.pressControl("Interviews", "tab");
  await app.pressControl("New interview");
  await app.page.getByRole("dialog").getByText("Wei Chen").click();
  await app.waitForDialogsToClose();
  await app.selectOption("Submission", /Halden Bank · Data Engineer/);
  await saveFutureInterview(app);
  await expect(app.getControl(/Pending.*Wei Chen/)).toBeVisible();
  await app.checkScreen("interviews/list-pending");

  const postedPaths = [];
  let releaseRequests;
  const releaseSignal = new Promise((resolve) => (releaseRequests = resolve));
  await app.page.route(/\/(candidates|submissions|interviews)$/, async (route, request) => {
    if (request.method() === "POST") {
      postedPaths.push(new URL(request.url()).pathname);
      await releaseSignal;
    }
    await route.continue();
  });
  await app.setControl("connection", "Online");
  await expect.poll(() => postedPaths).toEqual(["/candidates"]);
  releaseRequests();

  await expect(app.getControl(/Round 1.*Wei Chen.*Halden Bank · via Brightpath/)).toBeVisible();
  expect(postedPaths).toEqual(["/candidates", "/submissions", "/interviews"]);
  expect((await api.get("/candidates")).results).toMatchObject([{ status: "interviewing" }]);
  expect((await api.get("/submissions")).results).toMatchObject([{ status: "interview" }]);
  expect((await api.get("/interviews")).results).toHaveLength(1);
});
