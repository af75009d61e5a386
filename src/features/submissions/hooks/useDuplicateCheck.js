import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { fetchDuplicateCheck } from "../api/submissionApi";

const DEBOUNCE_MS = 200;

/** Returns the stored submission that one with these values would duplicate, if any. */
export function useDuplicateCheck({ id, candidateId, client, submittedAt }) {
  const [debouncedClient, setDebouncedClient] = useState(client);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedClient(client), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [client]);

  const params = { id, candidateId, client, submittedAt };
  const query = useQuery({
    queryKey: ["submissions", "duplicateCheck", params],
    queryFn: () => fetchDuplicateCheck(params),
    enabled: Boolean(candidateId && client) && client === debouncedClient,
    gcTime: 60_000,
  });
  return query.data?.duplicateOf;
}
