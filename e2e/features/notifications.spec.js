import { createApiClient, expect, test } from "../support/fixtures";

test("Mark all read empties the Unread list", async ({ app, company }) => {
  const adminClient = await createApiClient(company, "admin");
  for (const text of ["Thorough prep notes", "Thanks for covering Friday"]) {
    await adminClient.post("/feedback", { toId: company.userIds.support, text });
  }
  await app.signIn(company, "support");
  await app.pressControl("Notifications, 2 unread");
  await app.pressControl("Unread", "radio");

  await app.pressControl("Mark all read");

  await expect(app.getText("You're all caught up")).toBeVisible();
  await app.checkScreen("notifications/inbox-all-read");
});
