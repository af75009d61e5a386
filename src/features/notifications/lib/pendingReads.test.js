import { onlineManager } from "@tanstack/react-query";

import { createQueryClient } from "../../../api/queryClient";
import { postRead } from "../api/notificationApi";
import {
  applyPendingReads,
  enqueueRead,
  PENDING_READS_KEY,
  sendPendingReads,
} from "./pendingReads";

jest.mock("../api/notificationApi", () => ({ postRead: jest.fn() }));

const READ = { noticeId: "notice-1" };

afterEach(() => {
  postRead.mockReset();
  onlineManager.setOnline(true);
});

describe("enqueueRead", () => {
  it.each([
    [503, [READ]],
    [404, []],
  ])("after status %i leaves %j pending", async (status, expectedReads) => {
    const queryClient = createQueryClient();
    postRead.mockRejectedValue({ status });

    await enqueueRead(queryClient, READ);

    expect(queryClient.getQueryData(PENDING_READS_KEY)).toEqual(expectedReads);
  });
});

describe("sendPendingReads", () => {
  it("sends a read that was repeated offline once", async () => {
    const queryClient = createQueryClient();
    onlineManager.setOnline(false);
    await enqueueRead(queryClient, READ);
    await enqueueRead(queryClient, READ);

    await sendPendingReads(queryClient);

    expect(postRead.mock.calls).toEqual([[READ]]);
  });
});

describe("applyPendingReads", () => {
  it("keeps another item about the same record unread", () => {
    const reminder = { noticeId: "notice-1", targetId: "interview-1" };
    const cancellation = { noticeId: "notice-2", targetId: "interview-1" };
    const summary = { unreadNotificationCount: 5, unreadNotifications: [cancellation, reminder] };

    expect(applyPendingReads(summary, [READ])).toEqual({
      unreadNotificationCount: 4,
      unreadNotifications: [cancellation],
    });
  });
});
