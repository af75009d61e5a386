import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { invalidateTopics } from "../../../api/queryClient";
import { getServerNow } from "../../../api/serverClock";
import { hasStarted } from "../lib/interviewTimes";

const CHECK_INTERVAL_MS = 20_000;

/** Refetches interviews once the upcoming `interview` starts, for which the server sends no event. */
export function useRefetchOnStart(interview) {
  const queryClient = useQueryClient();
  const startsAt = interview?.startsAt;
  useEffect(() => {
    if (!startsAt) return undefined;
    const timer = setInterval(() => {
      if (hasStarted({ startsAt }, getServerNow())) invalidateTopics(queryClient, ["interviews"]);
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient, startsAt]);
}
