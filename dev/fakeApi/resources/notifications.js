import { buildRowMetadata, NOT_FOUND } from "../tableRoutes";

export const tables = {
  notifications: (fields, user) => ({
    ...buildRowMetadata(user),
    userId: user.id,
    kind: "feedback",
    title: "Feedback from Dana Whitfield",
    body: "Great follow-up",
    lockScreenBody: "Tap to read it in Benchline.",
    targetType: "feedback",
    targetId: crypto.randomUUID(),
    noticeId: crypto.randomUUID(),
    readAt: null,
    ...fields,
  }),
  feedback: (fields, user) => ({
    ...buildRowMetadata(user),
    fromId: crypto.randomUUID(),
    fromName: "Dana Whitfield",
    toId: user.id,
    toName: user.fullName,
    text: "Great follow-up with Halden Bank",
    targetType: null,
    targetId: null,
    targetLabel: "",
    ...fields,
  }),
};

function listUnreadRows(user, api) {
  return api.tables.notifications.filter((row) => row.userId === user.id && !row.readAt);
}

function markRowRead(row) {
  return Object.assign(row, { readAt: new Date().toISOString() });
}

export function buildHomeFields({ user }, api) {
  const rows = listUnreadRows(user, api);
  return { unreadNotificationCount: rows.length, unreadNotifications: rows };
}

export const routes = {
  "GET /notifications/unread": (request, api) => ({ data: buildHomeFields(request, api) }),
  "POST /notifications/{id}/read": ({ id }, api) => {
    const row = api.tables.notifications.find((notification) => notification.id === id);
    return row ? { data: markRowRead(row) } : NOT_FOUND;
  },
  "POST /notifications/read-all": ({ user, body }, api) => {
    listUnreadRows(user, api)
      .filter((row) => Object.entries(body).every(([name, value]) => row[name] === value))
      .forEach(markRowRead);
    return { status: 204 };
  },
  "POST /me/push-token": ({ user }) => ({ data: { ...user, isRelayEnabled: false } }),
};
