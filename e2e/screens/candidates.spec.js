import { DEMO_COMPANY, test } from "../support/fixtures";

test("candidate screens are accessible", async ({ app }) => {
  await app.captureLoadStates("candidates/list", {
    company: DEMO_COMPANY,
    role: "bench_sales",
    routeName: "Candidates",
  });
  await app.signIn(DEMO_COMPANY, "bench_sales");
  await app.pressControl("Candidates", "tab");
  await app.checkScreen("candidates/list");
  await app.pressControl("Status");
  await app.checkScreen("candidates/status-filter");
  await app.pressControl("Inactive", "radio");
  await app.waitForDialogsToClose();
  await app.checkScreen("candidates/list-no-match");
  await app.pressControl("Clear filters");
  await app.page.getByRole("button", { name: /yrs/ }).first().click();
  await app.checkScreen("candidates/detail");
  await app.pressControl(/^Interviews/, "tab");
  await app.checkScreen("candidates/detail-interviews");
  await app.pressControl("Profile", "tab");
  await app.checkScreen("candidates/detail-profile");
  await app.pressControl(/^Timeline/);
  await app.checkScreen("candidates/timeline");
  await app.pressControl("Back");
  await app.pressControl("Edit candidate");
  await app.fillField("Rate ($/hr)", "900");
  await app.pressControl("Save candidate");
  await app.checkScreen("candidates/form-invalid");
  await app.pressControl("Close");
  await app.checkScreen("candidates/form-discard");
});
