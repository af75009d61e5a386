import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { AppText, Button, ListRow, RowGroup } from "../../../components";
import { formatDayHeading, getDateString } from "../../../helpers/time";
import { useSubmissionActions } from "../hooks/useSubmissionActions";
import { formatPlacementDates } from "../lib/placementLabels";
import { isOpenSubmission, SUBMISSION_STATUSES } from "../lib/submissionStatuses";
import { SubmissionStatusSheet } from "./SubmissionStatusSheet";

const CHANGE_LABEL = (
  <AppText variant="label" color="accent">
    Change
  </AppText>
);

/** The status of `submission`, with its placement or its last follow-up. */
export function SubmissionProgress({ submission, canEdit }) {
  const navigation = useNavigation();
  const { changeStatus, recordFollowUp } = useSubmissionActions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { id: submissionId, status, followedUpAt } = submission;
  const { label, tone, icon } = SUBMISSION_STATUSES[status];
  const getEditProps = (onPress) => canEdit && { onPress, trailing: CHANGE_LABEL };
  const followUpButton = (
    <Button
      isCompact
      variant="tonal"
      label="Followed up"
      onPress={() => recordFollowUp(submission)}
    />
  );

  return (
    <>
      <RowGroup>
        <ListRow
          icon={icon}
          tone={tone}
          title="Status"
          subtitle={label}
          {...getEditProps(() => setIsSheetVisible(true))}
        />
        {status === "placed" && (
          <ListRow
            icon="calendar"
            tone="neutral"
            title="Placement dates"
            subtitle={formatPlacementDates(submission)}
            {...getEditProps(() => navigation.navigate("PlacementForm", { submissionId }))}
          />
        )}
        {isOpenSubmission(submission) && (
          <ListRow
            icon="call"
            tone="neutral"
            title="Follow-up"
            subtitle={followedUpAt ? formatDayHeading(getDateString(followedUpAt)) : "None yet"}
            trailing={canEdit && followUpButton}
          />
        )}
      </RowGroup>
      {isSheetVisible && (
        <SubmissionStatusSheet
          submission={submission}
          onChangeStatus={changeStatus}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
