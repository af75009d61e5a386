import { useQuery } from "@tanstack/react-query";

import { fetchAllRows } from "../../../api/usePagedQuery";
import { ROLES } from "../../../helpers/roles";
import { fetchColleaguePage } from "../api/colleagueApi";

/** Everyone in the company, including deactivated users. */
export function useColleagues() {
  return useQuery({
    queryKey: ["users", "colleagues"],
    queryFn: () => fetchAllRows(fetchColleaguePage),
  });
}

export function useColleague(userId) {
  return useColleagues().data?.find((colleague) => colleague.id === userId);
}

/** Picker options for the active users in `roles` (default: all), and for `selectedId`. */
export function useColleagueOptions(roles = Object.keys(ROLES), selectedId = undefined) {
  const { data: colleagues = [] } = useColleagues();
  return colleagues
    .filter(({ id, role, active }) => id === selectedId || (active && roles.includes(role)))
    .map(({ id, fullName, role }) => ({ value: id, label: fullName, hint: ROLES[role].label }));
}
