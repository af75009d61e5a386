import * as Notifications from "expo-notifications";

import { pushGateway } from "./pushGateway";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
const NOTICE = { noticeId: "notice-1", title: "New assignment", body: "Arjun Rao" };
const PUSH = {
  request: {
    identifier: "notice-1",
    content: { title: "New assignment", body: "Arjun Rao", data: { noticeId: "notice-1" } },
  },
};

let scheduledRequests;

beforeEach(() => {
  scheduledRequests = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    scheduledRequests.push(request);
  });
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledRequests = [];
  });
});

describe("pushGateway", () => {
  it("registers with the device token", async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ data: "device-token" });

    expect(await pushGateway.register()).toBe("device-token");
  });

  it("has no token in a build without push credentials", async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("No credentials"));

    expect(await pushGateway.register()).toBeNull();
  });

  it("has no token without permission", async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect(await pushGateway.register()).toBeNull();
  });

  it("passes a foreground push to onReceive instead of showing it", async () => {
    const handler = jest.fn();
    pushGateway.onReceive(handler);

    const behavior = await handleNotification(PUSH);

    expect(handler).toHaveBeenCalledWith(NOTICE);
    expect(behavior.shouldShowBanner).toBe(false);
  });

  it("shows a banner for a notice from showNotice", async () => {
    pushGateway.onReceive(jest.fn());
    await pushGateway.showNotice(NOTICE);

    const behavior = await handleNotification({ request: scheduledRequests[0] });

    expect(behavior.shouldShowBanner).toBe(true);
  });

  it("skips a notice that the phone already presents", async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([PUSH]);

    await pushGateway.showNotice(NOTICE);

    expect(scheduledRequests).toEqual([]);
  });

  it("reports the tap that launched the app", () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: PUSH });
    const handler = jest.fn();

    pushGateway.onOpen(handler);

    expect(handler).toHaveBeenCalledWith(NOTICE);
  });

  it("leaves nothing scheduled when unregister overlaps scheduling", async () => {
    const scheduling = pushGateway.replaceScheduledNotices([{ ...NOTICE, showAtMs: 1 }]);

    await Promise.all([scheduling, pushGateway.unregister()]);

    expect(scheduledRequests).toEqual([]);
  });
});
