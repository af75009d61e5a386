import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import {
  EmptyState,
  QueryContent,
  RefetchErrorNotice,
  RowGroup,
  SearchField,
  SelectAllHeader,
  TextButton,
  useFilters,
} from "../../../components";
import { useCandidateList } from "../../candidates";
import { BENCH_STATUSES, MARKETABLE_STATUSES } from "../lib/hotlistText";
import { HotlistRow } from "./HotlistRow";
import { SelectedCandidateList } from "./SelectedCandidateList";

// A short initial list keeps the preview near the top of the screen.
const INITIAL_ROW_LIMIT = 6;
const ROW_LIMIT_INCREMENT = 20;

function NoConsultantsState({ hasSearch }) {
  const navigation = useNavigation();
  if (hasSearch) return <EmptyState isCompact icon="search" tone="accent" title="No matches" />;
  return (
    <EmptyState
      isCompact
      icon="flame"
      title="No one is available right now"
      message="Candidates who are Available or On bench show up here."
      action={{ label: "Add candidate", onPress: () => navigation.navigate("CandidateForm") }}
    />
  );
}

export function HotlistPicker({ selection, includeInProcess, scrollViewRef }) {
  const { filters, hasFilters, updateFilters } = useFilters();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const status = includeInProcess ? MARKETABLE_STATUSES : BENCH_STATUSES;
  const query = useCandidateList({ ...filters, status });
  const unselectedRows = query.rows.filter((row) => !selection.isSelected(row));
  const hasSelection = selection.candidates.length > 0;

  function showMoreRows() {
    const nextRowLimit = rowLimit + ROW_LIMIT_INCREMENT;
    setRowLimit(nextRowLimit);
    if (nextRowLimit > unselectedRows.length && query.hasNextPage) query.fetchNextPage();
  }

  return (
    <>
      {(hasFilters || query.rows.length > INITIAL_ROW_LIMIT) && (
        <SearchField
          placeholder="Name, skill or location"
          onSearch={(search) => updateFilters({ search })}
        />
      )}
      <RefetchErrorNotice query={query} />
      <SelectAllHeader
        title="Consultants"
        query={query}
        isSelected={selection.isSelected}
        onSelectRows={selection.addCandidates}
        onDeselectIds={selection.removeIds}
      />
      {(hasSelection || unselectedRows.length > 0) && (
        <RowGroup>
          {hasSelection && (
            <SelectedCandidateList selection={selection} scrollViewRef={scrollViewRef} />
          )}
          {unselectedRows.slice(0, rowLimit).map((candidate) => (
            <HotlistRow
              key={candidate.id}
              candidate={candidate}
              isSelected={false}
              onToggle={() => selection.addCandidates([candidate])}
            />
          ))}
          {(unselectedRows.length > rowLimit || query.hasNextPage) && (
            <TextButton label="Show more" onPress={showMoreRows} />
          )}
        </RowGroup>
      )}
      {query.rows.length === 0 && (
        <QueryContent query={query}>
          {() => (hasFilters || !hasSelection) && <NoConsultantsState hasSearch={hasFilters} />}
        </QueryContent>
      )}
    </>
  );
}
