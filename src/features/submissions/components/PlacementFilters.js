import { ChipRow, ToggleFilterChip } from "../../../components";
import { CandidateFilterChip } from "./CandidateFilterChip";
import { DateRangeFilterChip } from "./DateRangeFilterChip";
import { RecruiterFilterChip } from "./RecruiterFilterChip";

export function PlacementFilters({ filters, onChange }) {
  return (
    <ChipRow>
      <DateRangeFilterChip
        dateFrom={filters.dateFrom}
        dateTo={filters.dateTo}
        onChange={onChange}
      />
      <RecruiterFilterChip value={filters.userId} onChange={(userId) => onChange({ userId })} />
      <ToggleFilterChip
        label="Ending soon"
        value={filters.endsSoon}
        onChange={(endsSoon) => onChange({ endsSoon })}
      />
      <CandidateFilterChip
        value={filters.candidateId}
        onChange={(candidateId) => onChange({ candidateId })}
      />
    </ChipRow>
  );
}
