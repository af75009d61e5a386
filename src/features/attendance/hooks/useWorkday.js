import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { invalidateTopics } from "../../../api/queryClient";
import { useConfirmation, useToast } from "../../../components";
import { joinParts } from "../../../helpers/format";
import { useNow } from "../../../helpers/useNow";
import { postCheckIn, postCheckOut } from "../api/attendanceApi";
import { DAY_STATUSES, formatDuration, formatOfficeTime } from "../lib/attendanceLabels";
import { getCurrentAttendance, hasPassed } from "../lib/currentWorkday";
import { usePositionWrite } from "./usePositionWrite";

/** The user's current work day and its actions. `cachedToday` can be from an earlier work day. */
export function useWorkday(cachedToday) {
  const now = useNow();
  const toast = useToast();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const [savedRow, setSavedRow] = useState(null);
  const isExpired = cachedToday !== undefined && hasPassed(cachedToday.endsAt, now);
  const today = isExpired ? undefined : cachedToday;

  useEffect(() => {
    if (isExpired) invalidateTopics(queryClient, ["attendance"]);
  }, [isExpired, queryClient]);

  function refetchOnConflict(error) {
    if (error.status === 409) invalidateTopics(queryClient, ["attendance"]);
  }

  const checkIn = usePositionWrite({
    postPosition: postCheckIn,
    offlineMessage: "Check-in needs a connection",
    onError: refetchOnConflict,
    onSuccess(row) {
      setSavedRow(row);
      const time = formatOfficeTime(row.checkInAt, row.timeZone);
      toast.showSuccess(joinParts(`Checked in at ${time}`, DAY_STATUSES[row.status].label));
    },
  });
  const checkOut = usePositionWrite({
    postPosition: postCheckOut,
    offlineMessage: "Check-out needs a connection",
    onError: refetchOnConflict,
    onSuccess(row) {
      setSavedRow(row);
      toast.showSuccess(`Checked out after ${formatDuration(row.workedMinutes)}`);
    },
  });

  async function confirmCheckOut() {
    const isConfirmed = await requestConfirmation({
      icon: "log-out",
      title: "Check out for the day?",
      message: "You can't check in again until your next work day.",
      confirmLabel: "Yes, check out",
      cancelLabel: "Not yet",
    });
    if (isConfirmed) await checkOut.startWrite();
  }

  return {
    now,
    today,
    attendance: getCurrentAttendance(today, savedRow, now),
    isLocating: checkIn.isLocating || checkOut.isLocating,
    checkIn,
    checkOut,
    confirmCheckOut,
  };
}
