import { DetailRow, Notice, RowGroup } from "../../../components";
import { CodeCard } from "../../company";
import { useCurrentUser } from "../../session";

function formatInviteMessage(company, { email, inviteCode }) {
  return [
    `Join ${company.name} on Benchline. Open the app, enter the company code and tap "Accept an invite".`,
    `Company code: ${company.code}`,
    `Email: ${email}`,
    `Invite code: ${inviteCode}`,
  ].join("\n");
}

export function InviteDetails({ invitedUser }) {
  const { company } = useCurrentUser();
  return (
    <>
      <CodeCard
        label="Invite code"
        code={invitedUser.inviteCode}
        caption="Works once and expires in 7 days."
        shareMessage={formatInviteMessage(company, invitedUser)}
      />
      <RowGroup>
        <DetailRow label="Emailed to" value={invitedUser.email} />
        <DetailRow label="Company code" value={company.code} />
      </RowGroup>
      <Notice
        title="You won't see this code again"
        message="Share it now in case the email doesn't arrive. You can always send a new invite."
      />
    </>
  );
}
