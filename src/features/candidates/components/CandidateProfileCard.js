import { StyleSheet } from "react-native";

import { spacing } from "../../../assets/theme";
import { AppText, Avatar, Card, Column, Divider, Row, TagList } from "../../../components";
import { formatRate, joinParts } from "../../../helpers/format";
import { useIsNarrowLayout } from "../../../helpers/useIsNarrowLayout";
import { RecordStatusBadge } from "../../sync";
import {
  describeCandidateStatus,
  formatAvailability,
  formatExperience,
  VISA_LABELS,
} from "../lib/candidateLabels";

function Figure({ label, value }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Column gap="none">
      <AppText variant={isNarrow ? "label" : "strong"} align="center">
        {value}
      </AppText>
      <AppText variant="secondary" align="center" style={styles.label}>
        {label}
      </AppText>
    </Column>
  );
}

export function CandidateProfileCard({ candidate }) {
  const isNarrow = useIsNarrowLayout();
  const badge = (
    <RecordStatusBadge record={candidate} status={describeCandidateStatus(candidate)} />
  );
  return (
    <Card>
      <Row>
        <Avatar name={candidate.fullName} size={56} />
        <Column gap="none" isFlexible>
          <AppText variant="title">{candidate.fullName}</AppText>
          <AppText variant="secondary">
            {joinParts(candidate.location, candidate.relocate && "relocates")}
          </AppText>
          {isNarrow && <Row style={styles.badgeRow}>{badge}</Row>}
        </Column>
        {!isNarrow && badge}
      </Row>
      <TagList tags={candidate.skills} />
      <Divider />
      <Row canWrap gap="xs" justify="space-between">
        <Figure label="Experience" value={formatExperience(candidate.experienceYears)} />
        <Figure label="Visa" value={VISA_LABELS[candidate.visa]} />
        {candidate.rate != null && <Figure label="Rate" value={formatRate(candidate.rate)} />}
        <Figure label="Available" value={formatAvailability(candidate)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badgeRow: { paddingTop: spacing.xs },
  label: { fontSize: 12 },
});
