import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { invalidateTopics } from "../../../api/queryClient";
import { useServices } from "../../../services";
import { useOpenNotification } from "../../notifications";
import { useCurrentUser } from "../../session";
import { buildInboxNotice } from "../lib/notices";
import { useInboxArrivals } from "./useInboxArrivals";

/** Shows each of the user's notices once, and opens the one that they tap. */
export function useNotices() {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const openNotification = useOpenNotification();
  const [shownNoticeIds] = useState(() => new Set());

  function showNoticeOnce(notice) {
    if (shownNoticeIds.has(notice.noticeId)) return;
    shownNoticeIds.add(notice.noticeId);
    pushGateway.showNotice(notice);
  }

  const handleReceive = useEffectEvent((notice) => {
    if (notice.userId !== user.id) return;
    showNoticeOnce(notice);
    invalidateTopics(queryClient, ["notifications"]);
  });

  const handleOpen = useEffectEvent((notice) => {
    if (notice.userId !== user.id) return;
    const { noticeId, notificationId, targetType, targetId } = notice;
    shownNoticeIds.add(noticeId);
    openNotification({ id: notificationId, noticeId, targetType, targetId });
  });

  useInboxArrivals((notification) => showNoticeOnce(buildInboxNotice(notification)));
  useEffect(() => pushGateway.onReceive((notice) => handleReceive(notice)), [pushGateway]);
  useEffect(() => pushGateway.onOpen((notice) => handleOpen(notice)), [pushGateway]);
}
