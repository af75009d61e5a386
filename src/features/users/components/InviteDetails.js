import { ListRow, Notice, RowGroup } from "../../../components";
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
        <ListRow icon="mail" tone="success" title="Email on its way" subtitle={invitedUser.email} />
        <ListRow icon="key" tone="accent" title={company.code} subtitle="Company code" />
      </RowGroup>
      <Notice
        title="You won't see this code again"
        message="Share it now in case the email doesn't arrive. You can always send a new invite."
      />
    </>
  );
}
