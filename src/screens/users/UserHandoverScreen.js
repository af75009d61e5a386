import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { FormScreen, Notice, RecordFormLoader, useToast } from "../../components";
import {
  HandoverFields,
  useOpenWork,
  UserCard,
  useUpdateUser,
  useUser,
} from "../../features/users";

const DEACTIVATION_TEXT = {
  title: "Deactivate user",
  submitLabel: "Deactivate",
  successMessage: "User deactivated",
};
const HANDOVER_TEXT = {
  title: "Hand over work",
  submitLabel: "Hand over",
  successMessage: "Work handed over",
};

function HandoverForm({ user, title, submitLabel, successMessage }) {
  const navigation = useNavigation();
  const toast = useToast();
  const userUpdate = useUpdateUser(user.id);
  const form = useForm({ defaultValues: { successorId: null } });

  async function handleSubmit({ successorId }) {
    await userUpdate.mutateAsync({ active: false, successorId });
    toast.showSuccess(successMessage);
    navigation.goBack();
  }

  return (
    <FormScreen title={title} form={form} submitLabel={submitLabel} onSubmit={handleSubmit}>
      <UserCard user={user} />
      {user.active && (
        <Notice
          tone="warning"
          title="They are signed out at once, on every device"
          message="Work that hasn't synced from their phone is erased. You can reactivate them later."
        />
      )}
      <HandoverFields user={user} />
    </FormScreen>
  );
}

/** Deactivates a user and hands over their open work, or does the latter for a deactivated user. */
export function UserHandoverScreen({ route }) {
  const { userId } = route.params;
  const userQuery = useUser(userId);
  const openWorkQuery = useOpenWork(userId);
  const user = userQuery.data;
  const text = user?.active === false ? HANDOVER_TEXT : DEACTIVATION_TEXT;
  // The form waits for the open work, so that it cannot be submitted before it asks for a successor.
  return (
    <RecordFormLoader title={text.title} query={user ? openWorkQuery : userQuery}>
      {() => <HandoverForm user={user} {...text} />}
    </RecordFormLoader>
  );
}
