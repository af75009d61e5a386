import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { fetchCurrentUser } from "../api/sessionApi";
import { updateCurrentUser } from "../lib/sessionLifecycle";

/** Keeps the session's user, company and office equal to the server's. */
export function useCurrentUserRefresh() {
  const dispatch = useDispatch();
  const { data: user } = useQuery({
    queryKey: ["users", "current"],
    queryFn: fetchCurrentUser,
    // The session stores the user itself, and a persisted query could be older.
    gcTime: 0,
    meta: { topics: ["company", "offices"] },
  });
  useEffect(() => {
    if (user) dispatch(updateCurrentUser(user));
  }, [dispatch, user]);
}
