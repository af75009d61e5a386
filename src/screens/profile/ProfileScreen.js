import {
  AppText,
  Avatar,
  Button,
  Card,
  Column,
  DetailRow,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
} from "../../components";
import { AppearanceControl } from "../../features/appearance";
import { BiometricToggleRow } from "../../features/biometrics";
import { useCurrentUser, useSignOut } from "../../features/session";
import { formatCount } from "../../helpers/format";
import { ROLES } from "../../helpers/roles";
import { useServices } from "../../services";

function AccountSummary({ user }) {
  const target = user.weeklySubmissionTarget;
  return (
    <>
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
        <DetailRow label="Role" value={ROLES[user.role].label} />
        <DetailRow label="Office" value={user.office?.name ?? "Not assigned"} />
        {target > 0 && (
          <DetailRow label="Weekly target" value={formatCount(target, "submission")} />
        )}
        <DetailRow label="Company code" value={user.company.code} />
      </RowGroup>
    </>
  );
}

export function ProfileScreen({ navigation }) {
  const user = useCurrentUser();
  const { system } = useServices();
  const confirmSignOut = useSignOut();
  const openUserForm = () => navigation.navigate("UserForm", { userId: user.id });
  return (
    <Screen
      title="Profile"
      subtitle={user.company.name}
      action={
        user.role === "admin" && (
          <IconButton icon="create-outline" label="Edit profile" onPress={openUserForm} />
        )
      }
    >
      <ScrollContent>
        <AccountSummary user={user} />
        <SectionHeader title="Appearance" />
        <AppearanceControl />
        <SectionHeader title="Security and privacy" />
        <RowGroup>
          <ListRow
            icon="key"
            tone="accent"
            title="Change password"
            onPress={() => navigation.navigate("ChangePassword")}
          />
          <BiometricToggleRow />
          <ListRow
            icon="shield-checkmark"
            tone="success"
            title="Privacy"
            onPress={() => navigation.navigate("Privacy")}
          />
        </RowGroup>
        <Button label="Sign out" icon="log-out-outline" variant="danger" onPress={confirmSignOut} />
        <AppText variant="secondary" align="center" selectable>
          {`Benchline ${system.appVersion} (${system.buildVersion})`}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
