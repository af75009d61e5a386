import { fetchNotificationPage } from "../src/features/notifications/api/notificationApi";
import { buildInboxNotice } from "../src/features/push/lib/notices";

const BANNER_DURATION_MS = 8000;
const BANNER_STYLE = `
  display: grid; flex: none; margin: 8px; padding: 10px 16px; border-radius: 18px;
  background: #252b37; color: #fff; cursor: pointer;
`;

function createTextElement(tagName, textContent) {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** The banner sits above the app instead of over it, so it never intercepts a tap. */
function connectBanner(fakePush) {
  const banner = Object.assign(document.createElement("div"), { role: "link" });
  banner.style.cssText = BANNER_STYLE;
  Object.assign(document.body.style, { display: "flex", flexDirection: "column" });
  document.querySelector("#root").style.minHeight = 0;
  let timer;

  fakePush.onDisplay((notice) => {
    clearTimeout(timer);
    banner.remove();
    if (!notice) return;
    banner.replaceChildren(
      createTextElement("strong", notice.title),
      createTextElement("span", notice.body),
    );
    banner.ariaLabel = `Push: ${notice.title}`;
    banner.onclick = () => {
      banner.remove();
      fakePush.tapNotice(notice);
    };
    document.body.prepend(banner);
    timer = setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  });
}

async function pushNewestInboxItem(fakePush) {
  const [notification] = (await fetchNotificationPage()).results;
  if (!notification) throw new Error("The inbox has no item to push.");
  fakePush.emitPush({ ...buildInboxNotice(notification), noticeId: `scripted-${Date.now()}` });
}

/** Shows the notices of `fakePush` in the page, and adds a scripted push to the preview panel. */
export function connectBrowserPush(fakePush, controls) {
  connectBanner(fakePush);
  controls.defineAction("push", "Push the newest inbox item", () =>
    pushNewestInboxItem(fakePush).catch((error) => window.alert(error.message)),
  );
}
