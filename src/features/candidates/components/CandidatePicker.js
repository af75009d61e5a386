import { useNavigation } from "@react-navigation/native";

import {
  Avatar,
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
import { NoCandidatesState } from "./NoCandidatesState";

export function CandidatePicker({ onSelect, onClose }) {
  const navigation = useNavigation();
  const { filters, hasFilters, updateFilters } = useFilters();
  const query = useCandidateList(filters);

  function openCandidateForm() {
    onClose();
    navigation.navigate("CandidateForm");
  }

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
        emptyState={hasFilters ? <NoMatchState /> : <NoCandidatesState onAdd={openCandidateForm} />}
      />
    </ModalScreen>
  );
}
