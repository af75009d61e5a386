// Reads that the server has not confirmed. They are stored as a query, so that the persisted cache
// keeps them across launches and erases them at sign-out.
import { hashKey, onlineManager } from "@tanstack/react-query";

import { invalidateTopics } from "../../../api/queryClient";
import { postRead } from "../api/notificationApi";

/**
 * Selects one inbox item by `noticeId`, or every item about the record `targetId`.
 * @typedef {{ noticeId: string, notificationId?: string } | { targetId: string }} Read
 */

export const PENDING_READS_KEY = ["pendingReads"];

function omitRead(reads, omittedRead) {
  return reads.filter((read) => hashKey([read]) !== hashKey([omittedRead]));
}

async function sendRead(queryClient, read) {
  try {
    await postRead(read);
  } catch (error) {
    // After any other failure, sendPendingReads repeats the request.
    if (error.status !== 404) return;
  }
  await invalidateTopics(queryClient, ["notifications"]);
  queryClient.setQueryData(PENDING_READS_KEY, (reads) => reads && omitRead(reads, read));
}

/** @param {Read} read */
export async function enqueueRead(queryClient, read) {
  queryClient.setQueryData(PENDING_READS_KEY, (reads = []) => [...omitRead(reads, read), read]);
  if (onlineManager.isOnline()) await sendRead(queryClient, read);
}

export function sendPendingReads(queryClient) {
  const reads = queryClient.getQueryData(PENDING_READS_KEY) ?? [];
  return Promise.all(reads.map((read) => sendRead(queryClient, read)));
}

export function isNotificationUnread({ readAt, noticeId, targetId }, pendingReads) {
  return (
    !readAt &&
    !pendingReads.some((read) => read.noticeId === noticeId || read.targetId === targetId)
  );
}

/** Returns the unread `summary` without those of its listed items that have a pending read. */
export function applyPendingReads(summary, pendingReads) {
  const { unreadNotifications: listedItems, unreadNotificationCount } = summary;
  const unreadItems = listedItems.filter((item) => isNotificationUnread(item, pendingReads));
  return {
    unreadNotifications: unreadItems,
    unreadNotificationCount: unreadNotificationCount - (listedItems.length - unreadItems.length),
  };
}
