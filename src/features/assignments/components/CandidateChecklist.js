import { useNavigation } from "@react-navigation/native";

import {
  Badge,
  EmptyState,
  Icon,
  ListRow,
  NoMatchState,
  PagedList,
  RowGroup,
  SectionHeader,
  useFilters,
} from "../../../components";
import {
  CANDIDATE_STATUSES,
  CandidateFilters,
  formatCandidateSummary,
  useCandidateList,
} from "../../candidates";
import { useColleague } from "../../colleagues";

function CandidateCheckbox({ candidate, selection }) {
  const owner = useColleague(candidate.ownerId);
  const isChecked = selection.isSelected(candidate);
  const summary = formatCandidateSummary(candidate);
  return (
    <RowGroup>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        leading={
          <Icon
            name={isChecked ? "checkmark-circle" : "ellipse-outline"}
            size={26}
            color={isChecked ? "accent" : "muted"}
          />
        }
        title={candidate.fullName}
        subtitle={owner ? `${summary}\nWith ${owner.fullName}` : summary}
        trailing={<Badge {...CANDIDATE_STATUSES[candidate.status]} />}
        onPress={() =>
          isChecked ? selection.removeIds([candidate.id]) : selection.addCandidates([candidate])
        }
      />
    </RowGroup>
  );
}

function getBulkAction({ rows, hasNextPage }, selection) {
  if (rows.every(selection.isSelected)) {
    return { label: "Deselect all", onPress: () => selection.removeIds(rows.map(({ id }) => id)) };
  }
  return {
    label: `Select ${hasNextPage ? "first" : "all"} ${rows.length}`,
    onPress: () => selection.addCandidates(rows),
  };
}

/** `selection` comes from useCandidateSelection. It is kept when the filters change. */
export function CandidateChecklist({ selection }) {
  const navigation = useNavigation();
  const { filters, hasFilters, resetKey, updateFilters, clearFilters } = useFilters();
  const query = useCandidateList(filters);
  const openCandidateForm = () => navigation.navigate("CandidateForm");
  return (
    <PagedList
      query={query}
      header={
        <>
          <CandidateFilters key={resetKey} filters={filters} onChange={updateFilters} />
          {query.rows.length > 1 && (
            <SectionHeader title="Candidates" action={getBulkAction(query, selection)} />
          )}
        </>
      }
      renderRow={(candidate) => <CandidateCheckbox candidate={candidate} selection={selection} />}
      emptyState={
        hasFilters ? (
          <NoMatchState onClear={clearFilters} />
        ) : (
          <EmptyState
            isCompact
            icon="people"
            title="No candidates yet – add your first"
            action={{ label: "Add candidate", icon: "add", onPress: openCandidateForm }}
          />
        )
      }
    />
  );
}
