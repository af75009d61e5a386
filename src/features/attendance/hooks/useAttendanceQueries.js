import { useQuery } from "@tanstack/react-query";

import { usePagedQuery } from "../../../api/usePagedQuery";
import {
  fetchAttendanceToday,
  fetchCalendar,
  fetchTeamDay,
  fetchTeamMonthPage,
} from "../api/attendanceApi";

// A user's office and active flag affect every day status.
const META = { topics: ["users"] };
const CURRENT_DAY_REFETCH_INTERVAL_MS = 60_000;

export function useAttendanceToday() {
  return useQuery({ queryKey: ["attendance", "today"], queryFn: fetchAttendanceToday, meta: META });
}

/** `params` is { userId, month }. They default to the user and their current month. */
export function useAttendanceCalendar(params) {
  return useQuery({
    queryKey: ["attendance", "calendar", params],
    queryFn: () => fetchCalendar(params),
    meta: META,
  });
}

/** Without `date`, each member has their own current work day. */
export function useTeamDay(date) {
  return useQuery({
    queryKey: ["attendance", "teamDay", { date }],
    queryFn: () => fetchTeamDay({ date }),
    // No event announces that a late threshold has passed or a work day has ended.
    refetchInterval: date ? false : CURRENT_DAY_REFETCH_INTERVAL_MS,
    meta: META,
  });
}

export function useTeamMonth(filters) {
  return usePagedQuery({
    queryKey: ["attendance", "teamMonth"],
    filters,
    fetchPage: fetchTeamMonthPage,
    meta: META,
  });
}
