/**
 * A PushGateway that keeps its notices in memory. A test scripts a push with emitPush(notice) and a
 * tap with tapNotice(notice), and reads `shownNotices`, `scheduledNotices` and `badgeCount`.
 */
export function createFakePush(controls) {
  controls.defineSwitch("pushPermission", "Notifications", ["Allowed", "Denied"]);
  const isAllowed = () => controls.getValue("pushPermission") === "Allowed";
  const token = `fake-token-${Math.random().toString(36).slice(2)}`;
  const handlers = {};
  let unhandledTap = null;

  function setHandler(name, handler) {
    handlers[name] = handler;
    return () => {
      delete handlers[name];
    };
  }

  const gateway = {
    platform: "ios",
    shownNotices: [],
    scheduledNotices: [],
    badgeCount: 0,

    register: async () => (isAllowed() ? token : null),
    hasPermission: async () => isAllowed(),
    openSettings: async () => controls.setValue("pushPermission", "Allowed"),
    async unregister() {
      Object.assign(gateway, { shownNotices: [], scheduledNotices: [], badgeCount: 0 });
      handlers.display?.(null);
    },
    onReceive: (handler) => setHandler("receive", handler),
    onOpen(handler) {
      if (unhandledTap) handler(unhandledTap);
      unhandledTap = null;
      return setHandler("open", handler);
    },
    async showNotice(notice) {
      if (!isAllowed()) return;
      gateway.shownNotices.push(notice);
      handlers.display?.(notice);
    },
    async replaceScheduledNotices(notices) {
      gateway.scheduledNotices = notices;
    },
    async setBadgeCount(count) {
      gateway.badgeCount = count;
    },

    emitPush(notice) {
      if (handlers.receive) handlers.receive(notice);
      else gateway.showNotice(notice);
    },
    tapNotice(notice) {
      if (handlers.open) handlers.open(notice);
      else unhandledTap = notice;
    },
    /** Calls `handler` with each notice to display, and with null when all are dismissed. */
    onDisplay: (handler) => setHandler("display", handler),
  };
  return gateway;
}
