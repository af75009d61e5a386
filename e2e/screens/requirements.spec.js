import { DEMO_COMPANY, test } from "../support/fixtures";

test("requirement screens are accessible", async ({ app }) => {
  await app.captureLoadStates("requirements/list", {
    company: DEMO_COMPANY,
    role: "tech_recruiter",
    routeName: "Requirements",
  });
  await app.signIn(DEMO_COMPANY, "tech_recruiter");
  await app.pressControl("Requirements", "tab");
  await app.checkScreen("requirements/list");
  await app.pressControl(/Open.*\d submission/);
  await app.checkScreen("requirements/matches");
  await app.pressControl("Submissions", "tab");
  await app.checkScreen("requirements/submissions");
  await app.pressControl("Details", "tab");
  await app.checkScreen("requirements/details");
  await app.pressControl("Edit requirement");
  await app.checkScreen("requirements/form");
});
