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
    meta: { topics: ["company", "offices"] },
  });
  useEffect(() => {
    if (user) dispatch(updateCurrentUser(user));
  }, [dispatch, user]);
}
