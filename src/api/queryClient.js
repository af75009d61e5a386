import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // The persisted cache evicts queries. One that sets a finite gcTime is never persisted.
      queries: { staleTime: 30_000, gcTime: Infinity, retry: false },
      // Offline, a mutation fails at once instead of running later without the user's knowledge.
      mutations: { networkMode: "always" },
    },
  });
}

/** Feeds the connection and foreground state to TanStack Query, and returns the cleanup function. */
export function connectQueryManagers(network) {
  const unsubscribe = network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state !== "background");
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

/** Refetches the queries that match `predicate` (default: all) after a change on the server. */
export async function invalidateChangedQueries(queryClient, predicate) {
  // Invalidation joins a first load instead of restarting it, and its response may predate the change.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: "fetching" })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({
    predicate: (query) => firstLoads.includes(query) && query.state.status === "success",
  });
}

/** A query depends on the first element of its key and on each entry of its `meta.topics`. */
export function dependsOnTopics({ queryKey, meta }, topics) {
  return [queryKey[0], ...(meta?.topics ?? [])].some((topic) => topics.includes(topic));
}

/** Refetches the queries that depend on `topics`. */
export function invalidateTopics(queryClient, topics) {
  return invalidateChangedQueries(queryClient, (query) => dependsOnTopics(query, topics));
}
