import {
  AppText,
  Avatar,
  Button,
  Card,
  Column,
  DetailRow,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
} from "../../components";
import { useCurrentUser, useSignOut } from "../../features/session";
import { ROLES } from "../../helpers/roles";

export function ProfileScreen() {
  const user = useCurrentUser();
  const confirmSignOut = useSignOut();
  return (
    <Screen title="Profile">
      <ScrollContent>
        <Card>
          <Row>
            <Avatar name={user.fullName} size={56} />
            <Column gap="none" isFlexible>
              <AppText variant="title">{user.fullName}</AppText>
              <AppText variant="secondary">{user.email}</AppText>
            </Column>
          </Row>
        </Card>
        <RowGroup>
          <DetailRow label="Company" value={user.company.name} />
          <DetailRow label="Role" value={ROLES[user.role].label} />
          <DetailRow label="Office" value={user.office?.name ?? "Not assigned"} />
        </RowGroup>
        <Button label="Sign out" icon="log-out-outline" variant="danger" onPress={confirmSignOut} />
      </ScrollContent>
    </Screen>
  );
}
