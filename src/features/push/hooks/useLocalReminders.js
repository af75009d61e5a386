import { useEffect } from "react";

import { useServices } from "../../../services";
import { useInterviewList } from "../../interviews";
import { useCurrentUser } from "../../session";
import { buildReminderNotices } from "../lib/notices";

/** Keeps a reminder scheduled on the phone for each interview that no push will cover. */
export function useLocalReminders(registration) {
  const { pushGateway } = useServices();
  const userId = useCurrentUser().id;
  // One page has 50 rows, and iOS keeps 64 scheduled notices.
  const { data, rows } = useInterviewList({ period: "upcoming", outcome: "scheduled", userId });
  const isLoaded = data !== undefined;

  useEffect(() => {
    if (!registration || !isLoaded) return;
    const interviews = registration.isRelayEnabled ? rows.filter((row) => row.syncState) : rows;
    pushGateway.replaceScheduledNotices(buildReminderNotices(interviews, userId, Date.now()));
  }, [isLoaded, pushGateway, registration, rows, userId]);
}
