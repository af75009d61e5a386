import { Avatar, Badge, Card, CardTitle, Divider, IconText, Row } from "../../../components";
import { ROLES } from "../../../helpers/roles";
import { useCurrentUser } from "../../session";

const ROLE_TONES = {
  bench_sales: "primary",
  tech_recruiter: "accent",
  support: "violet",
  admin: "success",
};
const INVITE_BADGES = {
  pending: { label: "Invited", tone: "warning" },
  expired: { label: "Invite expired", tone: "danger" },
};

export function UserCard({ user, onPress }) {
  const isCurrentUser = useCurrentUser().id === user.id;
  const statusBadge = user.active ? INVITE_BADGES[user.inviteStatus] : { label: "Deactivated" };
  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar name={user.fullName} />
        <CardTitle
          title={isCurrentUser ? `${user.fullName} (you)` : user.fullName}
          subtitle={user.email}
          subtitleLineCount={1}
        />
        {statusBadge && <Badge {...statusBadge} />}
      </Row>
      <Divider />
      <Row canWrap>
        <IconText
          icon="briefcase-outline"
          text={ROLES[user.role].shortLabel}
          color={user.active ? ROLE_TONES[user.role] : "muted"}
        />
        <IconText icon="business-outline" text={user.officeName ?? "No office"} />
        {user.active && user.weeklySubmissionTarget > 0 && (
          <IconText icon="flag-outline" text={`${user.weeklySubmissionTarget} a week`} />
        )}
      </Row>
    </Card>
  );
}
