import {
  AppText,
  Avatar,
  Badge,
  Card,
  CardTitle,
  Column,
  Divider,
  IconTile,
  Row,
} from "../../../components";
import { ROLES } from "../../../helpers/roles";
import { formatDate, getDateString } from "../../../helpers/time";

const STATUSES = {
  pending: { label: "Pending", tone: "warning" },
  approved: { label: "Approved", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
  cancelled: { label: "Cancelled", tone: "neutral" },
};

function getHeader(request, kind, tab) {
  if (tab === "mine") {
    return {
      leading: <IconTile icon={kind.icon} tone={kind.tone} />,
      title: kind.title,
      subtitle: `Sent ${formatDate(getDateString(request.createdAt))}`,
      badge: STATUSES[request.status],
    };
  }
  const isQueue = tab === "pending";
  return {
    leading: <Avatar name={request.userName} />,
    title: request.userName,
    subtitle: isQueue ? ROLES[request.userRole].label : kind.title,
    badge: isQueue ? kind : STATUSES[request.status],
  };
}

/** `kind` is { title, label, icon, tone }, where `label` is the short form for a badge. */
export function RequestCard({ request, kind, tab, actions, children }) {
  const { leading, title, subtitle, badge } = getHeader(request, kind, tab);
  return (
    <Card>
      <Row>
        {leading}
        <CardTitle title={title} subtitle={subtitle} />
        <Badge label={badge.label} tone={badge.tone} />
      </Row>
      {children}
      {request.reviewerName !== null && (
        <>
          <Divider />
          <Column gap="none">
            <AppText variant="secondary">
              {STATUSES[request.status].label} by {request.reviewerName}
            </AppText>
            {request.reviewerComment !== "" && <AppText>“{request.reviewerComment}”</AppText>}
          </Column>
        </>
      )}
      {actions}
    </Card>
  );
}
