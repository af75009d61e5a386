import {
  Avatar,
  EmptyState,
  ListRow,
  ModalScreen,
  NoMatchState,
  PagedList,
  RowGroup,
  SearchField,
  useFilters,
} from "../../../components";
import { RecordStatusBadge } from "../../sync";
import { useCandidateList } from "../hooks/useCandidateQueries";
import { CANDIDATE_STATUSES, formatCandidateSummary } from "../lib/candidateLabels";

export function CandidatePicker({ onSelect, onClose }) {
  const { filters, hasFilters, updateFilters } = useFilters();
  const query = useCandidateList(filters);

  function renderRow(candidate) {
    return (
      <RowGroup>
        <ListRow
          leading={<Avatar name={candidate.fullName} />}
          title={candidate.fullName}
          subtitle={formatCandidateSummary(candidate)}
          trailing={
            <RecordStatusBadge record={candidate} status={CANDIDATE_STATUSES[candidate.status]} />
          }
          onPress={() => onSelect(candidate)}
        />
      </RowGroup>
    );
  }

  return (
    <ModalScreen title="Choose a candidate" onClose={onClose}>
      <PagedList
        query={query}
        renderRow={renderRow}
        header={
          <SearchField
            placeholder="Name, skill or location"
            onSearch={(search) => updateFilters({ search })}
          />
        }
        emptyState={
          hasFilters ? <NoMatchState /> : <EmptyState icon="people" title="No candidates yet" />
        }
      />
    </ModalScreen>
  );
}
