import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestApp, pressControl } from "../../../dev/testing/testApp";
import { buildInboxNotice } from "../../features/push/lib/notices";
import { navigationRef } from "../../helpers/navigationRef";

function tapNotice(app, notification) {
  return act(async () => app.services.pushGateway.tapNotice(buildInboxNotice(notification)));
}

async function signInWithScheduledReminder() {
  const app = createTestApp();
  app.api.insertRow("interviews", { startsAt: "2099-04-15T18:00:00Z" });
  await app.signIn();
  await waitFor(() => expect(app.services.pushGateway.scheduledNotices).toHaveLength(1));
  return app;
}

describe("Push", () => {
  it("shows one notice for an item that arrives by event and by push", async () => {
    const app = createTestApp();
    const { pushGateway } = app.services;
    await app.signIn();
    const notification = app.api.insertRow("notifications");
    await act(async () => app.api.publishChange(["notifications"]));
    await waitFor(() => expect(pushGateway.shownNotices).toHaveLength(1));

    await act(async () => pushGateway.emitPush(buildInboxNotice(notification)));

    expect(pushGateway.shownNotices).toHaveLength(1);
  });

  it("opens and marks read the notice that launched the app", async () => {
    const app = createTestApp();
    await app.signIn();
    screen.unmount();
    const feedback = app.api.insertRow("feedback", { text: "Strong week" });
    const notification = app.api.insertRow("notifications", { targetId: feedback.id });
    await tapNotice(app, notification);

    await app.render();

    expect(await screen.findByText("Strong week")).toBeOnTheScreen();
    expect(notification.readAt).not.toBeNull();
  });

  it("ignores a tap on another user's notice", async () => {
    const app = createTestApp();
    await app.signIn("bench_sales");

    await tapNotice(app, app.api.insertRow("notifications", {}, app.api.users.admin));

    expect(navigationRef.getCurrentRoute().name).toBe("Home");
  });

  it("refuses a target outside the user's role", async () => {
    const app = createTestApp();
    await app.signIn("support");
    const fields = { kind: "assignment", targetType: "assignment" };

    await tapNotice(app, app.api.insertRow("notifications", fields, app.api.users.support));

    expect(await screen.findByText("This is no longer available to you")).toBeOnTheScreen();
  });
});

describe("Local reminders", () => {
  it("are cancelled when the interview is no longer upcoming", async () => {
    const app = await signInWithScheduledReminder();

    app.api.tables.interviews = [];
    await act(async () => app.api.publishChange(["interviews"]));

    await waitFor(() => expect(app.services.pushGateway.scheduledNotices).toEqual([]));
  });

  it("are cancelled when the interview is cancelled offline", async () => {
    const app = await signInWithScheduledReminder();
    await app.setOnline(false);
    await app.openScreen("InterviewDetail", { interviewId: app.api.tables.interviews[0].id });
    await pressControl("Cancel interview");

    await pressControl("Yes, cancel it");

    await waitFor(() => expect(app.services.pushGateway.scheduledNotices).toEqual([]));
  });

  it("are cancelled once a relay reaches the phone", async () => {
    const app = await signInWithScheduledReminder();
    app.api.setHandler("POST /me/push-token", ({ user }) => ({
      data: { ...user, isRelayEnabled: true },
    }));
    await app.setOnline(false);

    await app.setOnline(true);

    await waitFor(() => expect(app.services.pushGateway.scheduledNotices).toEqual([]));
  });

  it("are cancelled at sign-out", async () => {
    const app = await signInWithScheduledReminder();
    await app.openScreen("Profile");
    await pressControl("Sign out");

    await act(async () =>
      fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1)),
    );

    await waitFor(() => expect(app.services.pushGateway.scheduledNotices).toEqual([]));
  });
});

describe("Inbox", () => {
  it("marks an item that was opened offline read on reconnecting", async () => {
    const app = createTestApp();
    const notification = app.api.insertRow("notifications");
    await app.signIn();
    await app.openScreen("Notifications");
    await screen.findByText("Great follow-up");
    await app.setOnline(false);
    await pressControl(/^Unread: Feedback from Dana Whitfield/);

    await app.setOnline(true);

    await waitFor(() => expect(notification.readAt).not.toBeNull());
  });
});
