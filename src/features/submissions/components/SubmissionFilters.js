import { ActiveFilterChip, Chip, ChipRow, FilterChip } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { SUBMISSION_STATUSES } from "../lib/submissionStatuses";
import { CandidateFilterChip } from "./CandidateFilterChip";
import { DateRangeFilterChip } from "./DateRangeFilterChip";
import { RecruiterFilterChip } from "./RecruiterFilterChip";
import { VendorFilterChip } from "./VendorFilterChip";

/** The filters that other screens set come first, so that they are visible without scrolling. */
export function SubmissionFilters({ filters, onChange }) {
  return (
    // The key scrolls the row back to its start when the follow-up chip moves there.
    <ChipRow key={String(filters.isQuiet)}>
      {filters.isQuiet && (
        <ActiveFilterChip label="Needs follow-up" onClear={() => onChange({ isQuiet: false })} />
      )}
      {filters.vendorName && (
        <ActiveFilterChip
          label={filters.vendorName}
          onClear={() => onChange({ vendorName: undefined })}
        />
      )}
      {filters.client && (
        <ActiveFilterChip label={filters.client} onClear={() => onChange({ client: undefined })} />
      )}
      <DateRangeFilterChip
        dateFrom={filters.dateFrom}
        dateTo={filters.dateTo}
        onChange={onChange}
      />
      <RecruiterFilterChip value={filters.userId} onChange={(userId) => onChange({ userId })} />
      {!filters.vendorName && (
        <VendorFilterChip value={filters.vendor} onChange={(vendor) => onChange({ vendor })} />
      )}
      <FilterChip
        label="Status"
        options={createOptions(SUBMISSION_STATUSES)}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      <CandidateFilterChip
        value={filters.candidateId}
        onChange={(candidateId) => onChange({ candidateId })}
      />
      {!filters.isQuiet && (
        <Chip label="Needs follow-up" onPress={() => onChange({ isQuiet: true })} />
      )}
    </ChipRow>
  );
}
