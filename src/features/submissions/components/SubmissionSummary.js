import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { AppText, Avatar, Column, ListRow, Notice, Row, RowGroup } from "../../../components";
import { formatJobRoute } from "../../requirements";
import { RecordStatusBadge } from "../../sync";

export function SubmissionSummary({ submission }) {
  const navigation = useNavigation();
  const { candidateId, candidateName, duplicateOfId } = submission;
  const openOriginal = () => navigation.push("SubmissionDetail", { submissionId: duplicateOfId });
  return (
    <>
      <RowGroup>
        <Column gap="xs" style={styles.job}>
          <Row canWrap gap="sm" justify="space-between">
            <AppText variant="title" style={styles.title}>
              {submission.jobTitle}
            </AppText>
            {submission.syncState && <RecordStatusBadge record={submission} />}
          </Row>
          <AppText color="muted">{formatJobRoute(submission)}</AppText>
        </Column>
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
  title: { flexShrink: 1 },
});
