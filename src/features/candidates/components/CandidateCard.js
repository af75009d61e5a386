import { Avatar, Card, CardTitle, Divider, IconText, Row, TagList } from "../../../components";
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
        <CardTitle
          title={candidate.fullName}
          subtitle={joinParts(
            formatExperience(candidate.experienceYears),
            VISA_LABELS[candidate.visa],
          )}
        />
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
