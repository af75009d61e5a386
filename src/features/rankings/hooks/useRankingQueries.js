import { usePagedQuery } from "../../../api/usePagedQuery";
import { ACTIVITY_TOPICS, useActivityQuery } from "../../periods";
import { fetchRankings, fetchScoreRecordPage } from "../api/rankingApi";

/** `filters` is { period, date, role? }. */
export function useRankings(filters) {
  return useActivityQuery({
    queryKey: ["rankings", "rows", filters],
    queryFn: () => fetchRankings(filters),
  });
}

/** `filters` is { userId, kind, period, date }. */
export function useScoreRecords(filters) {
  return usePagedQuery({
    queryKey: ["rankings", "records"],
    filters,
    fetchPage: fetchScoreRecordPage,
    meta: { topics: ACTIVITY_TOPICS },
  });
}
