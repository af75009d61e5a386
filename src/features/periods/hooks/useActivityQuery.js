import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { ACTIVITY_TOPICS } from "../lib/activityKinds";

/**
 * A query that refetches whenever the company's activity or one of `extraTopics` changes.
 * A screen without focus defers the refetch until it is shown.
 */
export function useActivityQuery({ extraTopics = [], ...queryOptions }) {
  return useQuery({
    ...queryOptions,
    subscribed: useIsFocused(),
    meta: { topics: [...ACTIVITY_TOPICS, ...extraTopics] },
  });
}
