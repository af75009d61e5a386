import { useNavigation } from "@react-navigation/native";

import { Button, ListRow, RowGroup, SectionHeader } from "../../../components";
import { ChipGroup } from "../../../components/controls/ChipGroup";
import { createOptions } from "../../../helpers/format";
import { formatDayHeading, getDateString } from "../../../helpers/time";
import { useSubmissionActions } from "../hooks/useSubmissionActions";
import { formatPlacementDates } from "../lib/placementLabels";
import { isOpenSubmission, SUBMISSION_STATUSES } from "../lib/submissionStatuses";

/** The status of `submission`, with its placement or its last follow-up. */
export function SubmissionProgress({ submission, canEdit }) {
  const navigation = useNavigation();
  const { changeStatus, recordFollowUp } = useSubmissionActions();
  const { id: submissionId, status, followedUpAt } = submission;
  const openPlacementForm = () => navigation.navigate("PlacementForm", { submissionId });
  return (
    <>
      {canEdit && (
        <>
          <SectionHeader title="Status" />
          <ChipGroup
            label="Status"
            options={createOptions(SUBMISSION_STATUSES)}
            value={status}
            onChange={(nextStatus) => changeStatus(submission, nextStatus)}
          />
        </>
      )}
      {submission.status === "placed" && (
        <RowGroup>
          <ListRow
            icon="ribbon"
            tone="success"
            title="Placement dates"
            subtitle={formatPlacementDates(submission)}
            onPress={canEdit ? openPlacementForm : undefined}
          />
        </RowGroup>
      )}
      {canEdit && isOpenSubmission(submission) && (
        <RowGroup>
          <ListRow
            title="Last follow-up"
            subtitle={followedUpAt ? formatDayHeading(getDateString(followedUpAt)) : "None yet"}
            trailing={
              <Button
                isCompact
                variant="tonal"
                icon="checkmark"
                label="Followed up"
                onPress={() => recordFollowUp(submission)}
              />
            }
          />
        </RowGroup>
      )}
    </>
  );
}
