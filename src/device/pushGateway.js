// Never call getExpoPushTokenAsync: it is the only call that makes the library contact Expo's
// servers, and it enables an automatic re-registration there on every later launch.
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

// server/apps/notifications/relay.py sends to this channel.
const CHANNEL_ID = "default";
// iOS settles a token request only once it reaches APNs.
const TOKEN_TIMEOUT_MS = 10_000;

let permissionRequest = null;
let receiveHandler = null;
let lastScheduleChange = Promise.resolve();

function convertToNotice({ request: { content } }) {
  return { ...content.data, title: content.title, body: content.body };
}

// Runs only in the foreground. Pushes and scheduled notices go to the app, which shows each once.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const notice = convertToNotice(notification);
    const isVisible = Boolean(notice.isImmediate) || !receiveHandler;
    if (!isVisible) receiveHandler(notice);
    return {
      shouldShowBanner: isVisible,
      shouldShowList: isVisible,
      shouldPlaySound: isVisible,
      shouldSetBadge: false,
    };
  },
});

async function requestPermission() {
  if (Platform.OS === "android") {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Updates and reminders",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.requestPermissionsAsync();
}

async function hasPermission() {
  return (await Notifications.getPermissionsAsync()).granted;
}

function getDeviceToken() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS);
    Notifications.getDevicePushTokenAsync()
      .then((token) => resolve(token.data))
      // The request rejects in a build without the operator's push credentials.
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

function scheduleNotice({ title, body, ...data }, trigger) {
  return Notifications.scheduleNotificationAsync({
    identifier: data.noticeId,
    content: { title, body, data, sound: true },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

function replaceScheduledNotices(notices) {
  async function applyChange() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (!(await hasPermission())) return;
    for (const { showAtMs, ...notice } of notices) {
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      await scheduleNotice(notice, { type, date: showAtMs });
    }
  }
  // Changes run in sequence, so that a sign-out also cancels notices still being scheduled.
  lastScheduleChange = lastScheduleChange.then(applyChange, applyChange);
  return lastScheduleChange;
}

/** @type {import("../features/push/lib/notices").PushGateway} */
export const pushGateway = {
  platform: Platform.OS,
  hasPermission,
  openSettings: () => Linking.openSettings(),
  replaceScheduledNotices,
  setBadgeCount: (count) => Notifications.setBadgeCountAsync(count),

  async register() {
    permissionRequest ??= requestPermission();
    await permissionRequest;
    return (await hasPermission()) ? getDeviceToken() : null;
  },

  async unregister() {
    // Deleting the device token rejects offline, and in a build without push credentials.
    await Promise.allSettled([
      replaceScheduledNotices([]),
      Notifications.dismissAllNotificationsAsync(),
      Notifications.setBadgeCountAsync(0),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },

  onReceive(handler) {
    receiveHandler = handler;
    return () => {
      receiveHandler = null;
    };
  },

  onOpen(handler) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      handler(convertToNotice(response.notification));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const earlierResponse = Notifications.getLastNotificationResponse();
    if (earlierResponse) handleResponse(earlierResponse);
    return () => subscription.remove();
  },

  async showNotice(notice) {
    const presentedNotifications = await Notifications.getPresentedNotificationsAsync();
    const isPresented = presentedNotifications.some(
      ({ request }) => request.identifier === notice.noticeId,
    );
    if (!isPresented && (await hasPermission())) {
      await scheduleNotice({ ...notice, isImmediate: true });
    }
  },
};
