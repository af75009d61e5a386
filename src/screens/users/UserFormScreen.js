import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { FormScreen, RecordFormLoader, useConfirmation, useToast } from "../../components";
import { useCurrentUser } from "../../features/session";
import {
  getUserChanges,
  getUserFormValues,
  UserFormFields,
  UserStatusSection,
  useUpdateUser,
  useUser,
} from "../../features/users";
import { UserInviteFlow } from "./UserInviteFlow";

const SELF_DEMOTION_CONFIRMATION = {
  icon: "shield-half",
  title: "Give up your admin role?",
  message: "Only another admin can give it back.",
  confirmLabel: "Change my role",
  isDestructive: true,
};

function UserEditForm({ user }) {
  const navigation = useNavigation();
  const isCurrentUser = useCurrentUser().id === user.id;
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const userUpdate = useUpdateUser(user.id);
  const form = useForm({
    values: getUserFormValues(user),
    resetOptions: { keepDirtyValues: true },
  });
  const deactivateAction = {
    label: "Deactivate user",
    onPress: () => navigation.navigate("UserHandover", { userId: user.id }),
  };

  async function handleSubmit(formValues) {
    const changes = getUserChanges(user, formValues);
    const isSelfDemotion = isCurrentUser && "role" in changes;
    if (isSelfDemotion && !(await requestConfirmation(SELF_DEMOTION_CONFIRMATION))) return;
    await userUpdate.mutateAsync(changes);
    toast.showSuccess("User saved");
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Edit user"
      subtitle={user.fullName}
      form={form}
      submitLabel="Save user"
      onSubmit={handleSubmit}
      destructiveAction={user.active && !isCurrentUser && deactivateAction}
    >
      <UserStatusSection user={user} />
      <UserFormFields user={user} />
    </FormScreen>
  );
}

function UserEditFlow({ userId }) {
  return (
    <RecordFormLoader title="Edit user" query={useUser(userId)}>
      {(user) => <UserEditForm user={user} />}
    </RecordFormLoader>
  );
}

export function UserFormScreen({ route }) {
  const userId = route.params?.userId;
  return userId ? <UserEditFlow key={userId} userId={userId} /> : <UserInviteFlow />;
}
