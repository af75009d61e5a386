import { DEMO_COMPANY, expect, test } from "../support/fixtures";

test("user and profile screens are accessible", async ({ app }) => {
  await app.captureLoadStates("users/list", {
    company: DEMO_COMPANY,
    role: "admin",
    routeName: "Users",
  });
  await app.signIn(DEMO_COMPANY, "admin");
  await app.openMenuItem("Users");
  await app.checkScreen("users/list");
  await app.pressControl(/bianca@alder/);
  await app.checkScreen("users/invited");
  await app.pressControl("Close");

  await app.fillField("Search", "maya");
  await app.pressControl(/maya@alder/);
  await app.pressControl(/^Role: /);
  await app.checkScreen("users/role-picker");
  await app.pressControl(/^Support Specialist/, "radio");
  await app.waitForDialogsToClose();
  await app.getControl(/^Who takes over/).scrollIntoViewIfNeeded();
  await app.checkScreen("users/role-handover");
  await app.pressControl("Deactivate user");
  await app.checkScreen("users/handover");

  await app.openScreen("Profile");
  await app.checkScreen("profile/profile");
  await app.pressControl("Change password");
  await app.checkScreen("profile/change-password");
  await app.pressControl("Close");
  await app.pressControl("Privacy");
  await app.checkScreen("profile/privacy");

  // This screen throws without its params.
  await app.openScreen("UserHandover");
  await expect(app.getControl("Try again")).toBeVisible();
  await app.checkScreen("diagnostics/crash");
});
