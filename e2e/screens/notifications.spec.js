import { DEMO_COMPANY, test } from "../support/fixtures";

const ROUTE_NAMES_BY_LIST = {
  "notifications/inbox": "Notifications",
  "feedback/list": "Feedback",
  "assignments/list": "Assignments",
};

test("a recruiter's inbox, feedback and assignments are accessible", async ({ app }) => {
  for (const [name, routeName] of Object.entries(ROUTE_NAMES_BY_LIST)) {
    await app.captureLoadStates(name, { company: DEMO_COMPANY, role: "bench_sales", routeName });
  }
  await app.signIn(DEMO_COMPANY, "bench_sales");
  await app.setControl("pushPermission", "Denied");
  await app.pressControl(/^Notifications/);
  await app.checkScreen("notifications/inbox");
  await app.openScreen("Assignments");
  await app.checkScreen("assignments/list");
  await app.openScreen("Feedback");
  await app.checkScreen("feedback/list");
});

test("an admin's feedback and assignment screens are accessible", async ({ app }) => {
  await app.signIn(DEMO_COMPANY, "admin");
  await app.openMenuItem("Feedback");
  await app.checkScreen("feedback/list-admin");
  await app.page
    .getByRole("button", { name: /To Maya Iyer/ })
    .first()
    .click();
  await app.checkScreen("feedback/detail");

  await app.openScreen("FeedbackForm");
  await app.pressControl("Send feedback");
  await app.checkScreen("feedback/form-invalid");
  await app.selectOption("To", /Grace Liu/);
  await app.pressControl("About: Choose a record");
  await app.checkScreen("feedback/record-picker");
  await app.page.getByRole("dialog").getByRole("button", { name: / · / }).first().click();
  await app.fillField("Feedback", "Good call to confirm the rate before submitting.");
  await app.checkScreen("feedback/form");

  await app.openScreen("Assignments");
  await app.checkScreen("assignments/list-admin");
  await app.pressControl("New assignment");
  await app.pressControl("Assign");
  await app.checkScreen("assignments/form-invalid");
  await app.page.getByRole("checkbox").nth(0).click();
  await app.page.getByRole("checkbox").nth(1).click();
  await app.selectOption("Assign to", /Grace Liu/);
  await app.checkScreen("assignments/form");
});
