import { focusManager, useQueryClient } from "@tanstack/react-query";
import { createContext, useEffect, useState, useSyncExternalStore } from "react";
import { useDispatch } from "react-redux";

import { openEventStream } from "../../../api/eventStream";
import { dependsOnTopics, invalidateChangedQueries } from "../../../api/queryClient";
import { useIsOnline } from "../../../api/useIsOnline";
import { isLongList } from "../../../api/usePagedQuery";
import { useServices } from "../../../services";
import { createTopicBatcher } from "../lib/topicBatcher";

const POLL_INTERVAL_MS = 30_000;

export const IsLiveContext = createContext(false);

function isLiveQuery(query) {
  return !isLongList(query.state.data);
}

function waitForDrain() {
  return (dispatch, getState, { offlineData }) => offlineData.getQueue().waitForDrain();
}

/** Refetches queries on server events, and polls while the event stream is down. */
export function LiveUpdatesProvider({ children }) {
  const services = useServices();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const [isLive, setIsLive] = useState(false);
  const isOnline = useIsOnline();
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isActive = isOnline && isFocused;

  useEffect(() => {
    if (!isActive) return undefined;
    const batcher = createTopicBatcher(async (topics) => {
      // Each sent write causes an event, so a long queue would otherwise refetch throughout.
      await dispatch(waitForDrain());
      const isChanged = (query) => isLiveQuery(query) && dependsOnTopics(query, topics);
      await invalidateChangedQueries(queryClient, isChanged);
    });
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
  }, [dispatch, isActive, queryClient, services]);

  useEffect(() => {
    if (!isActive || isLive) return undefined;
    const refetchQueries = () => queryClient.invalidateQueries({ predicate: isLiveQuery });
    const timer = setInterval(refetchQueries, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, isLive, queryClient]);

  return <IsLiveContext value={isLive}>{children}</IsLiveContext>;
}
