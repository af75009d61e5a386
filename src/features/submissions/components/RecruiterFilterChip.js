import { FilterChip } from "../../../components";
import { RECRUITER_AND_ADMIN_ROLES } from "../../../helpers/roles";
import { useColleagueOptions } from "../../colleagues";
import { useCurrentUser } from "../../session";

/** Only an admin can set this filter. Anyone can clear it. */
export function RecruiterFilterChip({ value, onChange }) {
  const { role } = useCurrentUser();
  const options = useColleagueOptions(RECRUITER_AND_ADMIN_ROLES, value);
  if (role !== "admin" && !value) return null;
  return <FilterChip label="Recruiter" options={options} value={value} onChange={onChange} />;
}
