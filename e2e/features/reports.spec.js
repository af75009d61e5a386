import { createApiClient, expect, test } from "../support/fixtures";

async function logSubmission(api) {
  const candidate = await api.createCandidate();
  await api.post("/submissions", {
    candidateId: candidate.id,
    vendorName: "Kestrel IT",
    client: "Halden Bank",
    jobTitle: "Java Developer",
    jobLocation: "Charlotte, NC",
  });
}

test("a submission on one phone moves an admin's open Rankings", async ({ createApp, company }) => {
  const mayaApi = await createApiClient(company, "bench_sales");
  const tomApi = await createApiClient(company, "tech_recruiter");
  await Promise.all([logSubmission(mayaApi), logSubmission(tomApi)]);
  const candidate = await tomApi.createCandidate({ fullName: "Wei Chen" });
  const [adminApp, tomApp] = [await createApp(), await createApp()];
  await Promise.all([adminApp.signIn(company, "admin"), tomApp.signIn(company, "tech_recruiter")]);
  await adminApp.pressControl("Rankings", "tab");
  await expect(adminApp.getControl(/^Rank 2, Tom Becker, 1 point,/)).toBeVisible();
  await expect(adminApp.getText("Live")).toBeVisible();

  await tomApp.openScreen("SubmissionForm", { candidateId: candidate.id });
  await tomApp.pressControl(/Kestrel IT.*Halden Bank/);
  await tomApp.pressControl("Save submission");

  await expect(adminApp.getControl(/^Rank 1, Tom Becker, 2 points,/)).toBeVisible();
});

test("an item of Needs attention opens only its records", async ({ app, company }) => {
  const api = await createApiClient(company, "bench_sales");
  await logSubmission(api);
  await api.createCandidate({ fullName: "Wei Chen" });
  await app.signIn(company, "bench_sales");

  await app.pressControl(/^1 idle consultant/);

  await expect(app.getControl(/Wei Chen/)).toBeVisible();
  await expect(app.getControl(/Arjun Rao/)).toBeHidden();
});

test("a new submission appears in an admin's open Insights", async ({ app, company }) => {
  await app.signIn(company, "admin");
  await app.checkScreen("home/admin-first-day");
  await app.pressControl("Insights", "tab");
  await app.pressControl("Vendors", "tab");
  await expect(app.getText("No submissions this period")).toBeVisible();
  await app.checkScreen("insights/empty");

  await logSubmission(await createApiClient(company, "bench_sales"));

  await expect(app.getControl(/: 1 submission$/, "img")).toBeVisible();
  await expect(app.getText("Kestrel IT")).toBeVisible();
});
