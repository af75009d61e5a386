import { useQuery, useQueryClient } from "@tanstack/react-query";

import { findListedRow, usePagedQuery } from "../../../api/usePagedQuery";
import { useCurrentUser } from "../../session";
import {
  fetchCandidateMatches,
  fetchRequirement,
  fetchRequirementPage,
} from "../api/requirementApi";

const LIST_KEY = ["requirements", "list"];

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
    initialData: () => findListedRow(queryClient, LIST_KEY, requirementId),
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
