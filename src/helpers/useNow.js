import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { getServerNow } from "../api/serverClock";

/** Returns the server's current time, and re-renders the component every `intervalMs`. */
export function useNow(intervalMs = 20_000) {
  const [now, setNow] = useState(getServerNow);
  useEffect(() => {
    const updateNow = () => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    // Timers do not run while the app is in the background.
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
