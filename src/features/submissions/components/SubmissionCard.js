import { StyleSheet } from "react-native";

import { spacing } from "../../../assets/theme";
import { AppText, Badge, Card, Column, IconText, Row, Touchable } from "../../../components";
import { formatRate, joinParts } from "../../../helpers/format";
import { formatDate, getDateString } from "../../../helpers/time";
import { useColleague } from "../../colleagues";
import { formatJobRoute } from "../../requirements";
import { useCurrentUser } from "../../session";
import { RecordStatusBadge } from "../../sync";
import { SUBMISSION_STATUSES } from "../lib/submissionStatuses";

/**
 * `action` (a button beside the status) and `footer` are outside the pressable area.
 * A Support Specialist's row has no status, date, location, rate or user.
 */
export function SubmissionCard({ submission, onPress, showCandidate = false, action, footer }) {
  const user = useCurrentUser();
  const recruiter = useColleague(submission.userId);
  const { candidateName, jobTitle, jobLocation, submittedAt, status, rate } = submission;
  const dateText = submittedAt && formatDate(getDateString(submittedAt, user.company.timeZone));
  const subtitle = showCandidate ? jobTitle : joinParts(dateText, jobLocation);
  const isByColleague = Boolean(recruiter) && recruiter.id !== user.id;
  const isDuplicate = Boolean(submission.duplicateOfId);

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.content}>
        <Row gap="sm" style={action && styles.titleBesideAction}>
          <Column gap="none" isFlexible>
            <AppText variant="strong" numberOfLines={2}>
              {showCandidate ? candidateName : jobTitle}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="secondary" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </Column>
          {status && <RecordStatusBadge record={submission} status={SUBMISSION_STATUSES[status]} />}
        </Row>
        <Row gap="sm" justify="space-between">
          <IconText icon="business-outline" text={formatJobRoute(submission)} />
          {rate != null && <AppText variant="label">{formatRate(rate)}</AppText>}
        </Row>
        {(isByColleague || isDuplicate) && (
          <Row gap="sm" justify="space-between">
            {isByColleague && <IconText icon="person-outline" text={recruiter.fullName} />}
            {isDuplicate && <Badge icon="copy" tone="warning" label="Duplicate" />}
          </Row>
        )}
      </Touchable>
      {action && <Column style={styles.action}>{action}</Column>}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  content: { gap: spacing.sm, padding: 14 },
  titleBesideAction: { paddingRight: spacing.xl },
  action: { position: "absolute", top: 11, right: 0 },
});
