import { ChipRow, FilterChip, SearchField, ToggleFilterChip } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { RECRUITER_ROLES } from "../../../helpers/roles";
import { useColleagueOptions } from "../../colleagues";
import { useCurrentUser } from "../../session";
import { REQUIREMENT_STATUSES } from "../lib/requirementLabels";

export function RequirementFilters({ filters, onChange }) {
  const { role } = useCurrentUser();
  const assigneeOptions = useColleagueOptions(RECRUITER_ROLES, filters.assigneeId);
  return (
    <>
      <SearchField
        placeholder="Job, client, vendor or skill"
        onSearch={(search) => onChange({ search })}
      />
      <ChipRow>
        <FilterChip
          label="Status"
          options={createOptions(REQUIREMENT_STATUSES)}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
        <ToggleFilterChip
          label="No submissions"
          value={filters.hasNoSubmissions}
          onChange={(hasNoSubmissions) => onChange({ hasNoSubmissions })}
        />
        {role === "admin" && (
          <FilterChip
            label="Recruiter"
            options={assigneeOptions}
            value={filters.assigneeId}
            onChange={(assigneeId) => onChange({ assigneeId })}
          />
        )}
      </ChipRow>
    </>
  );
}
