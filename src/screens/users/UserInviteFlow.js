import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { Button, FormScreen, Screen, ScrollContent, TextButton } from "../../components";
import { useOffices } from "../../features/offices";
import {
  getUserFields,
  getUserFormValues,
  InviteDetails,
  useInviteUser,
  UserFormFields,
} from "../../features/users";
import { useServices } from "../../services";

function InviteForm({ onInvite }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const invitation = useInviteUser();
  const { data: offices = [] } = useOffices();
  const form = useForm({
    values: getUserFormValues({ officeId: offices.length === 1 ? offices[0].id : null }),
    resetOptions: { keepDirtyValues: true },
  });

  async function handleSubmit(formValues) {
    onInvite(await invitation.mutateAsync(getUserFields(formValues)));
    haptics.playFeedback("success");
  }

  return (
    <FormScreen title="Invite a user" form={form} submitLabel="Send invite" onSubmit={handleSubmit}>
      <UserFormFields />
      <TextButton
        label="Invite many from a spreadsheet"
        onPress={() => navigation.navigate("Import", { kind: "users" })}
      />
    </FormScreen>
  );
}

/** The invite code stays in component state, so it reaches neither navigation state nor storage. */
export function UserInviteFlow() {
  const navigation = useNavigation();
  const [invitedUser, setInvitedUser] = useState(null);
  if (!invitedUser) return <InviteForm onInvite={setInvitedUser} />;
  return (
    <Screen
      title="Invite sent"
      subtitle={invitedUser.fullName}
      onClose={navigation.goBack}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <ScrollContent>
        <InviteDetails invitedUser={invitedUser} />
        <Button
          label="Invite someone else"
          icon="person-add-outline"
          variant="tonal"
          onPress={() => setInvitedUser(null)}
        />
      </ScrollContent>
    </Screen>
  );
}
