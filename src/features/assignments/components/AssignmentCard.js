import { Avatar, Badge, Card, CardTitle, Divider, IconText, Row } from "../../../components";
import { CANDIDATE_STATUSES, formatCandidateSummary } from "../../candidates";

export function AssignmentCard({ assignment, showOwner, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar name={assignment.fullName} />
        <CardTitle title={assignment.fullName} subtitle={formatCandidateSummary(assignment)} />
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
