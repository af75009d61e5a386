import { createApiClient, expect, test } from "../support/fixtures";

test("a logged submission updates the candidate, Home and Rankings", async ({ app, company }) => {
  const api = await createApiClient(company, "bench_sales");
  await api.createCandidate();
  await app.signIn(company, "bench_sales");
  await expect(app.getControl(/^Submissions this week: 0 of 25/)).toBeVisible();
  await app.checkScreen("home/first-day");
  await app.pressControl("Rankings", "tab");
  await expect(app.getText("No activity this period")).toBeVisible();
  await app.checkScreen("rankings/empty");
  await app.pressControl("Home", "tab");

  await app.pressControl("Log submission");
  await app.pressControl(/Arjun Rao/);
  await app.waitForDialogsToClose();
  await app.fillField("Vendor company", "Kestrel IT");
  await app.fillField("Client", "Halden Bank");
  await app.fillField("Job location", "Charlotte, NC");
  await app.pressControl("Save submission");

  await expect(app.getControl(/^Submissions this week: 1 of 25/)).toBeVisible();
  await app.pressControl("Candidates", "tab");
  await expect(app.getControl(/Arjun Rao.*Submitted/)).toBeVisible();
  await app.pressControl("Rankings", "tab");
  await expect(app.getControl(/^Rank 1, Maya Iyer \(you\), 1 point,/)).toBeVisible();
});
