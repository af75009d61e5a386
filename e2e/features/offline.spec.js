import { createApiClient, expect, test } from "../support/fixtures";
import { editCandidateRate, restartOffline, waitForCachedText } from "../support/offlineSteps";

test("a cold start offline searches candidates beyond the first page", async ({ app, company }) => {
  const api = await createApiClient(company, "bench_sales");
  await api.createCandidate({ fullName: "Wei Chen" });
  await Promise.all(Array.from({ length: 50 }, () => api.createCandidate()));
  await app.signIn(company, "bench_sales");
  await waitForCachedText(app, "Wei Chen");

  await restartOffline(app);
  await app.pressControl("Candidates", "tab");
  await app.fillField("Search", "wei");
  await app.pressControl(/Wei Chen/);

  await expect(app.getControl("Edit candidate")).toBeVisible();
});

test("another company's user gets neither the cache nor the queue after a sign-out", async ({
  app,
  company,
  createCompany,
}) => {
  const otherCompany = await createCompany();
  const candidate = await (await createApiClient(company, "bench_sales")).createCandidate();
  const sentMethods = [];
  app.page.on("request", (request) => sentMethods.push(request.method()));
  await app.signIn(company, "bench_sales");
  await waitForCachedText(app, candidate.fullName);
  await app.setControl("connection", "Offline");
  await editCandidateRate(app, candidate.id, "75");

  await app.openScreen("Profile");
  await app.pressControl("Sign out");
  await expect(app.getText("1 change hasn't synced")).toBeVisible();
  await app.checkScreen("sync/sign-out-warning");
  await app.pressControl("Erase and sign out");
  await app.pressControl("Change company");
  await app.setControl("connection", "Online");
  await app.page.route("**/candidates", (route) => route.abort());
  await app.submitCompanyCode(otherCompany.code);
  await app.submitSignIn(otherCompany.emails.admin, otherCompany.password);
  await app.pressControl("Candidates", "tab");

  // A cached list would stay on screen in place of this state.
  await expect(app.getText("Couldn't load this")).toBeVisible();
  expect(sentMethods).not.toContain("PATCH");
});
