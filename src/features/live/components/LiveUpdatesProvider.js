import { focusManager, useQueryClient } from "@tanstack/react-query";
import { createContext, useEffect, useState, useSyncExternalStore } from "react";

import { openEventStream } from "../../../api/eventStream";
import { invalidateChangedQueries, invalidateTopics } from "../../../api/queryClient";
import { useIsOnline } from "../../../api/useIsOnline";
import { useServices } from "../../../services";
import { createTopicBatcher } from "../lib/topicBatcher";

const POLL_INTERVAL_MS = 30_000;

export const IsLiveContext = createContext(false);

/** Refetches queries on server events, and polls while the event stream is down. */
export function LiveUpdatesProvider({ children }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [isLive, setIsLive] = useState(false);
  const isOnline = useIsOnline();
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isActive = isOnline && isFocused;

  useEffect(() => {
    if (!isActive) return undefined;
    const batcher = createTopicBatcher((topics) => invalidateTopics(queryClient, topics));
    const closeStream = openEventStream(services, {
      onConnect() {
        setIsLive(true);
        invalidateChangedQueries(queryClient);
      },
      onChange: batcher.addTopics,
      onDisconnect: () => setIsLive(false),
    });
    return () => {
      closeStream();
      batcher.cancelBatch();
      setIsLive(false);
    };
  }, [isActive, queryClient, services]);

  useEffect(() => {
    if (!isActive || isLive) return undefined;
    const timer = setInterval(() => queryClient.invalidateQueries(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, isLive, queryClient]);

  return <IsLiveContext value={isLive}>{children}</IsLiveContext>;
}
