import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { AppText, Avatar, Column, ListRow, Notice, Row, RowGroup } from "../../../components";
import { formatJobRoute } from "../../requirements";
import { RecordStatusBadge } from "../../sync";
import { SUBMISSION_STATUSES } from "../lib/submissionStatuses";

export function SubmissionSummary({ submission }) {
  const navigation = useNavigation();
  const { candidateId, candidateName, duplicateOfId, status } = submission;
  const openOriginal = () => navigation.push("SubmissionDetail", { submissionId: duplicateOfId });
  return (
    <>
      <RowGroup>
        <Row style={styles.job}>
          <Column gap="none" isFlexible>
            <AppText variant="title">{submission.jobTitle}</AppText>
            <AppText color="muted">{formatJobRoute(submission)}</AppText>
          </Column>
          {status && <RecordStatusBadge record={submission} status={SUBMISSION_STATUSES[status]} />}
        </Row>
        <ListRow
          leading={<Avatar name={candidateName} />}
          title={candidateName}
          subtitle="Candidate"
          onPress={() => navigation.push("CandidateDetail", { candidateId })}
        />
      </RowGroup>
      {duplicateOfId && (
        <Notice
          tone="warning"
          title="Duplicate submission"
          message={`${candidateName} was already submitted to this client.`}
          action={{ label: "View", "aria-label": "View the original", onPress: openOriginal }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  job: { padding: 14 },
});
