import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";

import { useUnreadSummary } from "../../notifications";
import { createArrivalDetector } from "../lib/arrivalDetector";

/** Calls `onArrival(notification)` for inbox items that arrive while the app is in the foreground. */
export function useInboxArrivals(onArrival) {
  const { data: summary, dataUpdatedAt } = useUnreadSummary();
  const reportArrival = useEffectEvent(onArrival);
  const listArrivalsRef = useRef(null);

  useEffect(() => {
    function restartDetector() {
      listArrivalsRef.current = createArrivalDetector(Date.now());
    }
    restartDetector();
    return focusManager.subscribe(restartDetector);
  }, []);

  useEffect(() => {
    if (!summary) return;
    const arrivals = listArrivalsRef.current(summary.unreadNotifications, dataUpdatedAt);
    for (const notification of arrivals) reportArrival(notification);
  }, [summary, dataUpdatedAt]);
}
