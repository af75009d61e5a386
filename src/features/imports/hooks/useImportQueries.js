import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { invalidateTopics } from "../../../api/queryClient";
import { usePagedQuery } from "../../../api/usePagedQuery";
import { isRecordGone } from "../../../components";
import { fetchImport, fetchImportPage } from "../api/importApi";
import { IMPORT_KINDS, isImportRunning } from "../lib/importLabels";

const POLL_INTERVAL_MS = 700;
const IMPORT_LIST_KEY = ["imports", "list"];

export function getImportKey(importId) {
  return ["imports", "detail", importId];
}

export function useImportList() {
  return usePagedQuery({ queryKey: IMPORT_LIST_KEY, fetchPage: fetchImportPage });
}

/** Polls while a step runs, and refetches the lists that its result changes. */
export function useImport(importId) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getImportKey(importId),
    queryFn: () => fetchImport(importId),
    enabled: Boolean(importId),
    refetchInterval: ({ state }) =>
      isImportRunning(state.data) && !isRecordGone(state) && POLL_INTERVAL_MS,
  });
  const { kind, status } = query.data ?? {};
  useEffect(() => {
    if (status) queryClient.invalidateQueries({ queryKey: IMPORT_LIST_KEY });
    if (status === "completed" || status === "undone") {
      invalidateTopics(queryClient, IMPORT_KINDS[kind].topics);
    }
  }, [queryClient, kind, status]);
  return query;
}
