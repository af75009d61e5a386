import { AppText, RadioRow, RowGroup, Sheet } from "../../../components";
import { joinParts } from "../../../helpers/format";
import { SUBMISSION_STATUSES } from "../lib/submissionStatuses";

export function SubmissionStatusSheet({ submission, onChangeStatus, onClose }) {
  function selectStatus(status) {
    onClose();
    onChangeStatus(submission, status);
  }

  return (
    <Sheet title="Change status" onClose={onClose}>
      <AppText color="muted">{joinParts(submission.candidateName, submission.client)}</AppText>
      <RowGroup>
        {Object.entries(SUBMISSION_STATUSES).map(([status, { label, tone, icon }]) => (
          <RadioRow
            key={status}
            isChecked={status === submission.status}
            icon={icon}
            tone={tone}
            title={label}
            onPress={() => selectStatus(status)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
