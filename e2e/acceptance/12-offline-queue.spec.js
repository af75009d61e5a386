import { createApiClient, expect, test } from "../support/fixtures";
import { restartOffline, waitForCachedText } from "../support/offlineSteps";

test("a submission logged offline is pending, and then syncs once", async ({ app, company }) => {
  const api = await createApiClient(company, "bench_sales");
  const candidate = await api.createCandidate({ fullName: "Wei Chen" });
  await api.post("/submissions", {
    candidateId: (await api.createCandidate()).id,
    vendorName: "Kestrel IT",
    client: "Halden Bank",
    jobTitle: "Data Engineer",
    jobLocation: "Charlotte, NC",
  });
  await app.signIn(company, "bench_sales");
  await waitForCachedText(app, "Wei Chen");
  await waitForCachedText(app, "recentJobs");
  await app.setControl("connection", "Offline");

  await app.pressControl("Log submission");
  await app.pressControl(/Wei Chen/);
  await app.waitForDialogsToClose();
  await app.getText("Kestrel IT → Halden Bank").click();
  await app.pressControl("Save submission");
  await expect(app.getText("Offline · 1 change will sync when you're back")).toBeVisible();
  await restartOffline(app);
  await app.openMenuItem("Submissions");
  await expect(app.getControl(/Wei Chen.*Pending/)).toBeVisible();
  await app.checkScreen("sync/pending-submission");

  const postStatuses = [];
  await app.page.route("**/submissions", async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    const response = await route.fetch();
    postStatuses.push(response.status());
    // The first reply is lost.
    return postStatuses.length === 1 ? route.abort() : route.fulfill({ response });
  });
  await app.setControl("connection", "Online");

  await expect(app.page.getByRole("button", { name: /Wei Chen.*Submitted/ })).toHaveCount(1);
  expect(postStatuses).toEqual([201, 200]);
  expect((await api.get(`/submissions?candidateId=${candidate.id}`)).results).toHaveLength(1);
});
