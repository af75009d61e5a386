import {
  AppText,
  Avatar,
  Card,
  Column,
  Divider,
  IconText,
  Row,
  TagList,
} from "../../../components";
import { formatRate, joinParts } from "../../../helpers/format";
import { RecordStatusBadge } from "../../sync";
import {
  describeCandidateStatus,
  formatAvailability,
  formatExperience,
  formatVisaWarning,
  VISA_LABELS,
} from "../lib/candidateLabels";

export function CandidateCard({ candidate, onPress }) {
  const visaWarning = formatVisaWarning(candidate);
  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar name={candidate.fullName} />
        <Column gap="none" isFlexible>
          <AppText variant="strong" numberOfLines={2}>
            {candidate.fullName}
          </AppText>
          <AppText variant="secondary">
            {joinParts(formatExperience(candidate.experienceYears), VISA_LABELS[candidate.visa])}
          </AppText>
        </Column>
        <RecordStatusBadge record={candidate} status={describeCandidateStatus(candidate)} />
      </Row>
      <TagList tags={candidate.skills} maxCount={3} />
      <Divider />
      <Row canWrap>
        <IconText icon="location-outline" text={candidate.location} />
        {candidate.relocate && <IconText icon="airplane-outline" text="Relocates" />}
        {candidate.status === "available" && (
          <IconText icon="time-outline" text={formatAvailability(candidate)} />
        )}
        {candidate.rate != null && (
          <IconText icon="cash-outline" text={formatRate(candidate.rate)} />
        )}
        {visaWarning && <IconText icon="alert-circle-outline" color="danger" text={visaWarning} />}
      </Row>
    </Card>
  );
}
