import { useActivityQuery } from "../../periods";
import { fetchBreakdown, fetchPersonInsights, fetchTeamInsights } from "../api/insightApi";

export function useTeamInsights(parameters) {
  return useActivityQuery({
    queryKey: ["insights", "team", parameters],
    queryFn: () => fetchTeamInsights(parameters),
  });
}

export function usePersonInsights(userId, parameters) {
  return useActivityQuery({
    queryKey: ["insights", "person", userId, parameters],
    queryFn: () => fetchPersonInsights(userId, parameters),
    extraTopics: ["attendance", "leave"],
  });
}

export function useBreakdown(group, parameters) {
  return useActivityQuery({
    queryKey: ["insights", "breakdown", group, parameters],
    queryFn: () => fetchBreakdown({ ...parameters, group }),
  });
}
