import { createApiClient, expect, test } from "../support/fixtures";
import { editCandidateRate, isApiUrl } from "../support/offlineSteps";

test("refused writes are applied again or discarded on Sync", async ({ app, company }) => {
  const admin = await createApiClient(company, "admin");
  const ownerId = company.userIds.bench_sales;
  const edited = await admin.createCandidate({ ownerId });
  const reassigned = await admin.createCandidate({ ownerId, fullName: "Lakshmi Venkataraghavan" });
  await app.signIn(company, "bench_sales");
  await app.pressControl("Candidates", "tab");
  await expect(app.getText(edited.fullName)).toBeVisible();
  await app.setControl("connection", "Offline");
  await editCandidateRate(app, edited.id, "75");
  await editCandidateRate(app, reassigned.id, "80");
  await app.checkScreen("sync/banner-offline");
  await app.pressControl("Offline · 2 changes will sync when you're back");
  await app.checkScreen("sync/waiting");

  await admin.patch(`/candidates/${edited.id}`, { rate: 70 });
  await admin.patch(`/candidates/${reassigned.id}`, { ownerId: company.userIds.tech_recruiter });
  await app.page.route(isApiUrl, (route) => route.abort());
  await app.setControl("connection", "Online");
  await expect(app.getControl("Sync now")).toBeVisible();
  await app.checkScreen("sync/retrying");
  await app.setControl("connection", "Offline");
  await app.page.unroute(isApiUrl);
  await app.setControl("connection", "Online");
  await app.pressControl("Back");
  await expect(app.getControl("2 changes didn't sync")).toBeVisible();
  await app.checkScreen("sync/banner-refused");
  await app.pressControl("2 changes didn't sync");
  await app.checkScreen("sync/refused");
  await app.pressControl(`Discard ${reassigned.fullName}`);
  await app.checkScreen("sync/discard");
  await app.pressControl("Discard change");
  await expect(app.getText("1 change only on this phone")).toBeVisible();
  await app.pressControl("Apply again");

  await expect(app.getText("Everything is synced")).toBeVisible();
  await app.checkScreen("sync/empty");
  expect((await admin.get(`/candidates/${edited.id}`)).rate).toBe(75);
});

test("Face ID is offered, unlocks the app and is turned off in Profile", async ({
  app,
  company,
}) => {
  await app.launchFreshInstall();
  await app.submitCompanyCode(company.code);
  await app.setControl("biometrics", "Recognised");
  await app.submitSignIn(company.emails.bench_sales, company.password);
  await expect(app.getControl("Use Face ID next time")).toBeVisible();
  await app.checkScreen("sync/face-id-offer");
  await app.pressControl("Use Face ID next time");
  await app.waitForDialogsToClose();

  // The reload resets the switch, so the prompt at launch fails.
  await app.page.reload();
  await expect(app.getText("2 tries left before you need your password.")).toBeVisible();
  await app.checkScreen("sync/unlock");
  await app.setControl("biometrics", "Recognised");
  await app.pressControl("Unlock with Face ID");
  await app.openMenuItem("Profile");
  await app.checkScreen("sync/face-id-toggle");
  await app.pressControl("Face ID", "switch");
  await expect(app.getControl("Face ID", "switch")).not.toBeChecked();
  await app.page.reload();

  await expect(app.getControl("Open menu")).toBeVisible();
});
