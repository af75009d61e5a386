import { useQuery } from "@tanstack/react-query";

import { useRecord, useRecordList } from "../../sync";
import { fetchClashes } from "../api/interviewApi";
import { interviewResource } from "../lib/interviewResource";
import { useRefetchOnStart } from "./useRefetchOnStart";

export function useInterviewList(filters, queryOptions) {
  const query = useRecordList(interviewResource, filters, queryOptions);
  useRefetchOnStart(filters.period === "upcoming" ? query.rows[0] : undefined);
  return query;
}

export function useInterview(interviewId) {
  return useRecord(interviewResource, interviewId);
}

/** Returns undefined until the check has a result. A failed check never blocks a save. */
export function useClashes(draft) {
  return useQuery({
    queryKey: ["interviews", "clashes", draft],
    queryFn: () => fetchClashes(draft),
    enabled: Boolean(draft.candidateId && draft.startsAt),
    gcTime: 0,
  }).data;
}
