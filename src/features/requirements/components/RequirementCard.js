import { AppText, Badge, Card, Column, Divider, IconText, Row, TagList } from "../../../components";
import {
  formatJobRoute,
  formatRateAndTerms,
  formatSubmissionCount,
  REQUIREMENT_STATUSES,
} from "../lib/requirementLabels";

/** `isExpanded` gives the larger title and every skill, for the top of the detail screen. */
export function RequirementCard({ requirement, isExpanded = false, onPress }) {
  const rateText = formatRateAndTerms(requirement);
  const needsSubmission = requirement.status === "open" && requirement.submissionCount === 0;
  const maxLineCount = isExpanded ? undefined : 2;
  return (
    <Card onPress={onPress}>
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant={isExpanded ? "title" : "strong"} numberOfLines={maxLineCount}>
            {requirement.jobTitle}
          </AppText>
          <AppText variant="secondary" numberOfLines={maxLineCount}>
            {formatJobRoute(requirement)}
          </AppText>
        </Column>
        <Badge {...REQUIREMENT_STATUSES[requirement.status]} />
      </Row>
      <TagList tags={requirement.skills} maxCount={isExpanded ? undefined : 3} />
      <Divider />
      <Row canWrap>
        <IconText icon="location-outline" text={requirement.jobLocation} />
        {Boolean(rateText) && <IconText icon="cash-outline" text={rateText} />}
        <IconText
          icon="paper-plane-outline"
          text={formatSubmissionCount(requirement)}
          color={needsSubmission ? "warning" : "muted"}
        />
      </Row>
    </Card>
  );
}
