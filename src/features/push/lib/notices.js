/**
 * What the phone shows outside the app. Its text must be fit for a lock screen.
 * @typedef {object} Notice
 * @property {string} noticeId The same on every channel that can deliver this notice.
 * @property {string} userId The recipient.
 * @property {string} title
 * @property {string} body
 * @property {string} targetType
 * @property {string} targetId
 * @property {string} [notificationId] The inbox item, unless the phone scheduled the notice.
 */

/**
 * @typedef {object} PushGateway
 * @property {"ios" | "android"} platform
 * @property {() => Promise<string | null>} register Asks for permission once a launch, and resolves
 *   to the device token, or to null when the phone has none.
 * @property {() => Promise<void>} unregister Removes the token, the badge and every notice.
 * @property {() => Promise<boolean>} hasPermission
 * @property {() => Promise<void>} openSettings
 * @property {(handler: (notice: Notice) => void) => () => void} onReceive Passes on, instead of
 *   showing, a push or scheduled notice that arrives in the foreground.
 * @property {(handler: (notice: Notice) => void) => () => void} onOpen Reports each tap on a notice,
 *   including one made before `handler` was set.
 * @property {(notice: Notice) => Promise<void>} showNotice
 * @property {(notices: (Notice & { showAtMs: number })[]) => Promise<void>} replaceScheduledNotices
 * @property {(count: number) => Promise<unknown>} setBadgeCount
 */

const REMINDER_LEAD_MINUTES = 30;

/** @returns {Notice} */
export function buildInboxNotice(notification) {
  const { id, noticeId, userId, title, lockScreenBody, targetType, targetId } = notification;
  return {
    noticeId,
    userId,
    title,
    body: lockScreenBody,
    targetType,
    targetId,
    notificationId: id,
  };
}

function buildReminderNotice(interview, userId) {
  const startsAtMs = Date.parse(interview.startsAt);
  return {
    // The server's reminder for this start time has the same noticeId.
    noticeId: `reminder:${interview.id}:${Math.floor(startsAtMs / 1000)}`,
    userId,
    title: `Interview in ${REMINDER_LEAD_MINUTES} minutes`,
    body: "Tap to see the details.",
    targetType: "interview",
    targetId: interview.id,
    showAtMs: startsAtMs - REMINDER_LEAD_MINUTES * 60_000,
  };
}

/** Returns the reminders of `interviews` that are due after `nowMs`. They contain no names. */
export function buildReminderNotices(interviews, userId, nowMs) {
  return interviews
    .map((interview) => buildReminderNotice(interview, userId))
    .filter(({ showAtMs }) => showAtMs > nowMs);
}
