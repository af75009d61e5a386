import { AppText, Avatar, Badge, Card, Column, Divider, IconText, Row } from "../../../components";
import { CANDIDATE_STATUSES, formatCandidateSummary } from "../../candidates";

export function AssignmentCard({ assignment, showOwner, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar name={assignment.fullName} />
        <Column gap="none" isFlexible>
          <AppText variant="strong" numberOfLines={2}>
            {assignment.fullName}
          </AppText>
          <AppText variant="secondary">{formatCandidateSummary(assignment)}</AppText>
        </Column>
        <Badge {...CANDIDATE_STATUSES[assignment.status]} />
      </Row>
      <Divider />
      <Row canWrap justify="space-between">
        {showOwner && (
          <IconText icon="person-outline" color="text" text={`To ${assignment.ownerName}`} />
        )}
        <IconText icon="git-branch-outline" text={`By ${assignment.assignedByName}`} />
      </Row>
    </Card>
  );
}
