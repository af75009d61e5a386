import { createApiClient, DEMO_COMPANY, expect, test } from "../support/fixtures";

const getFirstRow = (app) => app.page.getByRole("button", { name: /→.*\/hr/ }).first();

test("a recruiter's submission screens are accessible", async ({ app }) => {
  await app.captureLoadStates("submissions/list", {
    company: DEMO_COMPANY,
    role: "bench_sales",
    routeName: "Submissions",
  });
  await app.signIn(DEMO_COMPANY, "bench_sales");
  await app.openMenuItem("Submissions");
  await expect(getFirstRow(app)).toBeVisible();
  await app.checkScreen("submissions/list");
  await app.pressControl("Date");
  await app.checkScreen("submissions/date-filter");
  await app.pressControl(/^Last week/, "radio");
  await app.pressControl("Clear filter Last week");
  await app.pressControl("Vendor");
  await app.checkScreen("submissions/vendor-filter");
  await app.pressControl("Close");
  await app.pressControl("Needs follow-up");
  await app.checkScreen("submissions/list-quiet");
  await getFirstRow(app).click();
  await app.checkScreen("submissions/detail");
  await app.pressControl("Edit submission");
  await app.fillField("Vendor company", "");
  await app.pickValue("Submitted", "2999-01-01");
  await app.pressControl("Save submission");
  await expect(app.getText("This can't be in the future")).toBeVisible();
  await app.checkScreen("submissions/form-invalid");
});

test("an admin's placement screens are accessible", async ({ app }) => {
  await app.captureLoadStates("submissions/placements", {
    company: DEMO_COMPANY,
    role: "admin",
    routeName: "Placements",
  });
  await app.signIn(DEMO_COMPANY, "admin");
  await app.openScreen("Submissions");
  await app.checkScreen("submissions/list-admin");
  await app.openScreen("Placements");
  await app.checkScreen("submissions/placements");
  const api = await createApiClient(DEMO_COMPANY, "admin");
  const [{ submissionId }] = (await api.get("/placements")).results;
  await app.openScreen("SubmissionDetail", { submissionId });
  await app.checkScreen("submissions/detail-placed");
  await app.getControl("Send feedback").scrollIntoViewIfNeeded();
  await app.checkScreen("submissions/detail-placed-end");
});
