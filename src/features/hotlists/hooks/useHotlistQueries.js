import { useQuery } from "@tanstack/react-query";

import { usePagedQuery } from "../../../api/usePagedQuery";
import { fetchHotlist, fetchHotlistCandidates, fetchHotlistPage } from "../api/hotlistApi";

export const getHotlistKey = (hotlistId) => ["hotlists", "detail", hotlistId];

async function fetchHotlistWithCandidates(hotlistId) {
  const [hotlist, candidatePage] = await Promise.all([
    fetchHotlist(hotlistId),
    fetchHotlistCandidates(hotlistId),
  ]);
  return { ...hotlist, candidates: candidatePage.results };
}

export function useHotlistList() {
  return usePagedQuery({ queryKey: ["hotlists", "list"], fetchPage: fetchHotlistPage });
}

export function useHotlist(hotlistId) {
  return useQuery({
    queryKey: getHotlistKey(hotlistId),
    queryFn: () => fetchHotlistWithCandidates(hotlistId),
    enabled: Boolean(hotlistId),
    meta: { topics: ["candidates"] },
  });
}
