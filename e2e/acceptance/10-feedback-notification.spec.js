import { createApiClient, expect, test } from "../support/fixtures";

const FEEDBACK_TEXT = "Great follow-up with Halden Bank. Hold firm at $68/hr.";

test("feedback arrives as a push and an inbox item, and the push opens it", async ({
  createApp,
  company,
}) => {
  const recruiterApp = await createApp();
  await recruiterApp.signIn(company, "bench_sales");
  await recruiterApp.pressControl("Notifications");
  await expect(recruiterApp.getText("No notifications yet")).toBeVisible();
  await recruiterApp.checkScreen("notifications/inbox-empty");
  const adminApp = await createApp();
  await adminApp.signIn(company, "admin");
  await adminApp.openMenuItem("Feedback");
  await adminApp.checkScreen("feedback/list-empty");

  await adminApp.pressControl("Write feedback");
  await adminApp.selectOption("To", /Maya Iyer/);
  await adminApp.fillField("Feedback", FEEDBACK_TEXT);
  await adminApp.pressControl("Send feedback");

  const push = recruiterApp.getControl("Push: Feedback from Dana Whitfield", "link");
  await expect(push).toHaveText("Feedback from Dana WhitfieldTap to read it in Benchline.");
  await expect(recruiterApp.getControl(/^Unread: Feedback from Dana Whitfield/)).toBeVisible();
  await push.click();
  await expect(recruiterApp.getControl("Feedback", "heading")).toBeVisible();
  await expect(recruiterApp.getText(FEEDBACK_TEXT)).toBeVisible();
  await recruiterApp.pressControl("Back");
  await expect(recruiterApp.getControl(/^Feedback from Dana Whitfield/)).toBeVisible();
});

test("the inbox item opens the feedback and clears the badge", async ({ app, company }) => {
  const adminClient = await createApiClient(company, "admin");
  await app.signIn(company, "bench_sales");
  await expect(app.getText("Submissions this week")).toBeVisible();
  await adminClient.post("/feedback", { toId: company.userIds.bench_sales, text: FEEDBACK_TEXT });
  await expect(app.getControl("Notifications, 1 unread")).toBeVisible();
  await app.checkScreen("notifications/home-with-push");

  await app.pressControl("Notifications, 1 unread");
  await app.pressControl(/^Unread: Feedback from Dana Whitfield/);

  await expect(app.getControl("Feedback", "heading")).toBeVisible();
  await expect(app.getText(FEEDBACK_TEXT)).toBeVisible();
  await app.pressControl("Back");
  await app.pressControl("Back");
  await expect(app.getControl("Notifications")).toBeVisible();
});
