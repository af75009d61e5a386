import { DEMO_COMPANY, test } from "../support/fixtures";

test("the admin's drawer and quick actions are accessible", async ({ app }) => {
  await app.signIn(DEMO_COMPANY, "admin");
  await app.pressControl("Open menu");
  await app.checkScreen("workspace/drawer");
  await app.pressControl("Home");
  await app.pressControl("Quick actions");
  await app.checkScreen("workspace/quick-actions");
});
