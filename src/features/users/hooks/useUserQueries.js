import { useQuery } from "@tanstack/react-query";

import { usePagedQuery } from "../../../api/usePagedQuery";
import { fetchOpenWork, fetchUser, fetchUserPage } from "../api/userApi";

export function useUserList(filters) {
  return usePagedQuery({ queryKey: ["users", "list"], filters, fetchPage: fetchUserPage });
}

export function useUser(userId) {
  return useQuery({ queryKey: ["users", "detail", userId], queryFn: () => fetchUser(userId) });
}

export function useOpenWork(userId) {
  return useQuery({
    queryKey: ["users", "openWork", userId],
    queryFn: () => fetchOpenWork(userId),
    staleTime: 0,
    // The counts decide whether a successor is asked for, so they are never read from the cache.
    gcTime: 0,
  });
}
