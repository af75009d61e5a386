import { useState } from "react";

import { EmptyState, ModalScreen, PagedList, SegmentedControl } from "../../../components";
import { createOptions, joinParts } from "../../../helpers/format";
import { formatDate, formatDateTime, getDateString } from "../../../helpers/time";
import { formatCandidateSummary, useCandidateList } from "../../candidates";
import { useInterviewList } from "../../interviews";
import { useSubmissionList } from "../../submissions";
import { TargetRow } from "./TargetRow";

const formatCandidateAndClient = (row) => joinParts(row.candidateName, row.client);

const SOURCES = {
  submission: {
    label: "Submissions",
    useList: (userId) => useSubmissionList({ userId }),
    formatLabel: formatCandidateAndClient,
    formatDetail: (row) => joinParts(row.jobTitle, formatDate(getDateString(row.submittedAt))),
  },
  interview: {
    label: "Interviews",
    useList: (userId) => useInterviewList({ userId }),
    formatLabel: formatCandidateAndClient,
    formatDetail: (row) => formatDateTime(row.startsAt),
  },
  candidate: {
    label: "Candidates",
    useList: (ownerId) => useCandidateList({ ownerId }),
    formatLabel: (row) => row.fullName,
    formatDetail: formatCandidateSummary,
  },
};

function TargetList({ targetType, recipient, header, onSelect }) {
  const { label, useList, formatLabel, formatDetail } = SOURCES[targetType];
  const query = useList(recipient.id);

  function renderRow(row) {
    const target = { targetType, targetId: row.id, targetLabel: formatLabel(row) };
    return (
      <TargetRow target={target} subtitle={formatDetail(row)} onPress={() => onSelect(target)} />
    );
  }

  return (
    <PagedList
      query={query}
      header={header}
      renderRow={renderRow}
      emptyState={
        <EmptyState
          icon="file-tray"
          title={`No ${label.toLowerCase()} yet`}
          message="You can send your feedback without a record."
        />
      }
    />
  );
}

/** Picks one of the records of `recipient`. */
export function TargetPicker({ recipient, onSelect, onClose }) {
  // A Support Specialist owns no submissions or candidates.
  const isSupport = recipient.role === "support";
  const [targetType, setTargetType] = useState(isSupport ? "interview" : "submission");
  const typeControl = (
    <SegmentedControl
      options={createOptions(SOURCES)}
      value={targetType}
      onChange={setTargetType}
    />
  );
  return (
    <ModalScreen title="Choose a record" subtitle={recipient.fullName} onClose={onClose}>
      <TargetList
        key={targetType}
        targetType={targetType}
        recipient={recipient}
        header={!isSupport && typeControl}
        onSelect={onSelect}
      />
    </ModalScreen>
  );
}
