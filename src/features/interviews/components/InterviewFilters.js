import { ActiveFilterChip, Chip, ChipRow, FilterChip } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { formatDate, formatDateRange } from "../../../helpers/time";
import { useCandidate } from "../../candidates";
import { useColleagueOptions } from "../../colleagues";
import { useCurrentUser } from "../../session";
import { INTERVIEW_OUTCOMES, INTERVIEW_ROUNDS } from "../lib/interviewLabels";

const OUTCOME_OPTIONS = createOptions(INTERVIEW_OUTCOMES).filter(
  ({ value }) => value !== "scheduled",
);

function formatDateFilter({ dateFrom, dateTo }) {
  if (dateFrom && dateTo) return formatDateRange(dateFrom, dateTo);
  return dateFrom ? `From ${formatDate(dateFrom)}` : `Until ${formatDate(dateTo)}`;
}

/** The chips of the filters that only a link from another screen sets. */
function LinkedFilterChips({ filters, onChange }) {
  const candidate = useCandidate(filters.candidateId).data;
  return (
    <>
      {(filters.dateFrom || filters.dateTo) && (
        <ActiveFilterChip
          label={formatDateFilter(filters)}
          onClear={() => onChange({ dateFrom: undefined, dateTo: undefined })}
        />
      )}
      {filters.candidateId && (
        <ActiveFilterChip
          label={candidate?.fullName ?? "One candidate"}
          onClear={() => onChange({ candidateId: undefined })}
        />
      )}
      {filters.submissionId && (
        <ActiveFilterChip
          label="One submission"
          onClear={() => onChange({ submissionId: undefined })}
        />
      )}
    </>
  );
}

function OutcomeChips({ filters, onChange }) {
  if (filters.needsOutcome) {
    return (
      <ActiveFilterChip
        label="Needs outcome"
        onClear={() => onChange({ needsOutcome: undefined })}
      />
    );
  }
  return (
    <>
      {!filters.outcome && (
        <Chip label="Needs outcome" onPress={() => onChange({ needsOutcome: true })} />
      )}
      <FilterChip
        label="Outcome"
        options={OUTCOME_OPTIONS}
        value={filters.outcome}
        onChange={(outcome) => onChange({ outcome })}
      />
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
      <LinkedFilterChips filters={filters} onChange={onChange} />
      {period !== "upcoming" && <OutcomeChips filters={filters} onChange={onChange} />}
      {(isAdmin || filters.userId) && (
        <FilterChip
          label="Person"
          options={userOptions}
          value={filters.userId}
          onChange={(userId) => onChange({ userId })}
        />
      )}
      <FilterChip
        label="Round"
        options={createOptions(INTERVIEW_ROUNDS)}
        value={filters.round}
        onChange={(round) => onChange({ round })}
      />
    </ChipRow>
  );
}
