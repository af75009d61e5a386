import { createApiClient, expect, test } from "../support/fixtures";

test("leave for 5–6 is refused when 3–5 is approved", async ({ app, company }) => {
  const recruiterApi = await createApiClient(company, "bench_sales");
  const adminApi = await createApiClient(company, "admin");
  const leave = await recruiterApi.post("/leave", {
    type: "earned",
    startDate: "2027-08-03",
    endDate: "2027-08-05",
    reason: "Family visit",
  });
  await adminApi.post(`/leave/${leave.id}/approve`);
  await app.signIn(company, "bench_sales");
  await app.openMenuItem("Leave");

  await app.pressControl("New leave request");
  await app.pickValue("Start date", "2027-08-05");
  await app.pickValue("End date", "2027-08-06");
  await app.fillField("Reason", "Long weekend");
  await app.pressControl("Send request");

  await expect(
    app.getText("These dates overlap your approved leave on Aug 3 – Aug 5."),
  ).toBeVisible();
  await app.checkScreen("leave/form-overlap");
});
