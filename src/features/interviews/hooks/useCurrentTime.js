import { useEffect, useState } from "react";

import { getServerNow } from "../../../api/serverClock";

const UPDATE_INTERVAL_MS = 20_000;

export function useCurrentTime() {
  const [now, setNow] = useState(getServerNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
