import { useQuery, useQueryClient } from "@tanstack/react-query";

import { usePagedQuery } from "../../../api/usePagedQuery";
import { useCurrentUser } from "../../session";
import {
  fetchCandidateMatches,
  fetchRequirement,
  fetchRequirementPage,
} from "../api/requirementApi";

const LIST_KEY = ["requirements", "list"];

function findListedRequirement(queryClient, requirementId) {
  return queryClient
    .getQueriesData({ queryKey: LIST_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.results)
    .find(({ id }) => id === requirementId);
}

export function useRequirementList(filters) {
  const enabled = useCurrentUser().role !== "support";
  return usePagedQuery({ queryKey: LIST_KEY, filters, fetchPage: fetchRequirementPage, enabled });
}

export function useOpenRequirements() {
  return useRequirementList({ status: "open" }).rows;
}

/** Opens from a cached list, which also works offline, and refetches at once. */
export function useRequirement(requirementId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ["requirements", "detail", requirementId],
    queryFn: () => fetchRequirement(requirementId),
    initialData: () => findListedRequirement(queryClient, requirementId),
    initialDataUpdatedAt: 0,
    enabled: Boolean(requirementId),
  });
}

export function useCandidateMatches(requirementId) {
  return useQuery({
    queryKey: ["requirements", "matches", requirementId],
    queryFn: () => fetchCandidateMatches(requirementId),
    meta: { topics: ["candidates", "submissions"] },
  });
}
