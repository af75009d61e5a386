import { useQuery } from "@tanstack/react-query";

import { ACTIVITY_TOPICS } from "../../periods";
import { fetchBreakdown, fetchPersonInsights, fetchTeamInsights } from "../api/insightApi";

export function useTeamInsights(parameters) {
  return useQuery({
    queryKey: ["insights", "team", parameters],
    queryFn: () => fetchTeamInsights(parameters),
    meta: { topics: ACTIVITY_TOPICS },
  });
}

export function usePersonInsights(userId, parameters) {
  return useQuery({
    queryKey: ["insights", "person", userId, parameters],
    queryFn: () => fetchPersonInsights(userId, parameters),
    meta: { topics: [...ACTIVITY_TOPICS, "attendance", "leave"] },
  });
}

export function useBreakdown(group, parameters) {
  return useQuery({
    queryKey: ["insights", "breakdown", group, parameters],
    queryFn: () => fetchBreakdown({ ...parameters, group }),
    meta: { topics: ACTIVITY_TOPICS },
  });
}
