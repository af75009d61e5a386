import { AppText, Icon, ListRow, RowGroup, Sheet } from "../../../components";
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
        {Object.entries(SUBMISSION_STATUSES).map(([status, { label, tone, icon }]) => {
          const isSelected = status === submission.status;
          return (
            <ListRow
              key={status}
              role="radio"
              aria-checked={isSelected}
              icon={icon}
              tone={tone}
              title={label}
              trailing={isSelected && <Icon name="checkmark-circle" size={22} color="accent" />}
              onPress={() => selectStatus(status)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
