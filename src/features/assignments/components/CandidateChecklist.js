import { useNavigation } from "@react-navigation/native";

import {
  AppText,
  Badge,
  Card,
  CheckboxIcon,
  Column,
  EmptyState,
  NoMatchState,
  PagedList,
  Row,
  SelectAllHeader,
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
  const toggleCandidate = () =>
    isChecked ? selection.removeIds([candidate.id]) : selection.addCandidates([candidate]);
  return (
    <Card role="checkbox" aria-checked={isChecked} onPress={toggleCandidate}>
      <Row>
        <CheckboxIcon isChecked={isChecked} />
        <Column gap="none" isFlexible>
          <Row gap="sm">
            <Column isFlexible>
              <AppText variant="strong" numberOfLines={2}>
                {candidate.fullName}
              </AppText>
            </Column>
            <Badge {...CANDIDATE_STATUSES[candidate.status]} />
          </Row>
          <AppText variant="secondary">{formatCandidateSummary(candidate)}</AppText>
          {owner && <AppText variant="secondary">With {owner.fullName}</AppText>}
        </Column>
      </Row>
    </Card>
  );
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
          <SelectAllHeader
            title="Candidates"
            query={query}
            isSelected={selection.isSelected}
            onSelectRows={selection.addCandidates}
            onDeselectIds={selection.removeIds}
          />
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
