import { useQuery } from "@tanstack/react-query";

import { fetchAllRows } from "../../../api/usePagedQuery";
import { fetchOffice, fetchOfficePage } from "../api/officeApi";

/** Every office of the company. For admins only. */
export function useOffices() {
  return useQuery({
    queryKey: ["offices", "all"],
    queryFn: () => fetchAllRows(fetchOfficePage),
    meta: { topics: ["users"] },
  });
}

export function useOffice(officeId) {
  return useQuery({
    queryKey: ["offices", "detail", officeId],
    queryFn: () => fetchOffice(officeId),
    enabled: Boolean(officeId),
    // A save replaces the whole holiday list, so the form must not start from a cached one.
    gcTime: 0,
  });
}
