import { ChipRow, FilterChip, SearchField } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { useSkillSuggestions } from "../hooks/useCandidateQueries";
import { CANDIDATE_STATUSES, VISA_LABELS } from "../lib/candidateLabels";

export function CandidateFilters({ filters, onChange }) {
  const skillOptions = useSkillSuggestions().map((skill) => ({ value: skill, label: skill }));
  return (
    <>
      <SearchField
        placeholder="Name, skill or location"
        onSearch={(search) => onChange({ search })}
      />
      <ChipRow>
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
      </ChipRow>
    </>
  );
}
