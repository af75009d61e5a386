import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "../../../services";
import { useCurrentUser } from "../../session";
import { fetchUpcomingStartTimes } from "../api/pushApi";
import { buildReminderNotices } from "../lib/notices";

/** Keeps the user's interview reminders scheduled on a phone that no relay reaches. */
export function useLocalReminders(registration) {
  const { pushGateway } = useServices();
  const userId = useCurrentUser().id;
  const { data: interviews } = useQuery({
    queryKey: ["interviews", "startTimes"],
    queryFn: () => fetchUpcomingStartTimes(userId),
    enabled: registration?.isRelayEnabled === false,
  });

  useEffect(() => {
    if (!registration) return;
    if (registration.isRelayEnabled) {
      pushGateway.replaceScheduledNotices([]);
    } else if (interviews) {
      pushGateway.replaceScheduledNotices(buildReminderNotices(interviews, userId, Date.now()));
    }
  }, [interviews, pushGateway, registration, userId]);
}
