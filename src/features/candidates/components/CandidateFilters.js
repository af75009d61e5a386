import { ActiveFilterChip, ChipRow, FilterChip, SearchField } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { RECRUITER_AND_ADMIN_ROLES } from "../../../helpers/roles";
import { useColleagueOptions } from "../../colleagues";
import { useCurrentUser } from "../../session";
import { useSkillSuggestions } from "../hooks/useCandidateQueries";
import { CANDIDATE_STATUSES, VISA_LABELS } from "../lib/candidateLabels";

export function CandidateFilters({ filters, onChange }) {
  const { role } = useCurrentUser();
  const ownerOptions = useColleagueOptions(RECRUITER_AND_ADMIN_ROLES, filters.ownerId);
  const skillOptions = useSkillSuggestions().map((skill) => ({ value: skill, label: skill }));
  return (
    <>
      <SearchField
        placeholder="Name, skill or location"
        onSearch={(search) => onChange({ search })}
      />
      <ChipRow>
        {filters.isIdle && (
          <ActiveFilterChip label="Idle for 7 days" onClear={() => onChange({ isIdle: false })} />
        )}
        {filters.visaExpiresSoon && (
          <ActiveFilterChip
            label="Visa expires soon"
            onClear={() => onChange({ visaExpiresSoon: false })}
          />
        )}
        <FilterChip
          label="Visa"
          options={createOptions(VISA_LABELS)}
          value={filters.visa}
          onChange={(visa) => onChange({ visa })}
        />
        <FilterChip
          label="Status"
          options={createOptions(CANDIDATE_STATUSES)}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
        <FilterChip
          label="Skill"
          options={skillOptions}
          value={filters.skill}
          onChange={(skill) => onChange({ skill })}
        />
        {role === "admin" && (
          <FilterChip
            label="Recruiter"
            options={ownerOptions}
            value={filters.ownerId}
            onChange={(ownerId) => onChange({ ownerId })}
          />
        )}
      </ChipRow>
    </>
  );
}
