import { ActiveFilterChip, ChipRow, FilterChip, ToggleFilterChip } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { useColleagueOptions } from "../../colleagues";
import { useCurrentUser } from "../../session";
import { CandidateFilterChip, DateRangeFilterChip } from "../../submissions";
import { INTERVIEW_OUTCOMES, INTERVIEW_ROUNDS } from "../lib/interviewLabels";

const OUTCOME_OPTIONS = createOptions(INTERVIEW_OUTCOMES).filter(
  ({ value }) => value !== "scheduled",
);

function OutcomeChips({ filters, onChange }) {
  return (
    <>
      {!filters.outcome && (
        <ToggleFilterChip
          label="Needs outcome"
          value={filters.needsOutcome}
          onChange={(needsOutcome) => onChange({ needsOutcome })}
        />
      )}
      {!filters.needsOutcome && (
        <FilterChip
          label="Outcome"
          options={OUTCOME_OPTIONS}
          value={filters.outcome}
          onChange={(outcome) => onChange({ outcome, isCounted: undefined })}
        />
      )}
    </>
  );
}

export function InterviewFilters({ period, filters, onChange }) {
  const isAdmin = useCurrentUser().role === "admin";
  const userOptions = useColleagueOptions(undefined, filters.userId);
  // One person's upcoming interviews are too few to need filters.
  if (period === "upcoming" && !isAdmin && Object.keys(filters).length === 0) return null;
  return (
    <ChipRow>
      {filters.submissionId && (
        <ActiveFilterChip
          label="One submission"
          onClear={() => onChange({ submissionId: undefined })}
        />
      )}
      {(isAdmin || filters.userId) && (
        <FilterChip
          label="Person"
          options={userOptions}
          value={filters.userId}
          onChange={(userId) => onChange({ userId })}
        />
      )}
      <DateRangeFilterChip
        dateFrom={filters.dateFrom}
        dateTo={filters.dateTo}
        onChange={onChange}
      />
      {filters.isCounted && (
        <ActiveFilterChip
          label="Held or booked"
          onClear={() => onChange({ isCounted: undefined })}
        />
      )}
      {period !== "upcoming" && <OutcomeChips filters={filters} onChange={onChange} />}
      <CandidateFilterChip
        value={filters.candidateId}
        onChange={(candidateId) => onChange({ candidateId })}
      />
      <FilterChip
        label="Round"
        options={createOptions(INTERVIEW_ROUNDS)}
        value={filters.round}
        onChange={(round) => onChange({ round })}
      />
    </ChipRow>
  );
}
