import { useNavigation } from "@react-navigation/native";

import { Button, Notice, Sheet, useToast } from "../../../components";
import { useOpenWork } from "../hooks/useUserQueries";
import { useResendInvite, useUpdateUser } from "../hooks/useUserWrites";
import { hasOpenWork } from "../lib/openWork";
import { InviteDetails } from "./InviteDetails";

function InvitedSection({ user }) {
  const toast = useToast();
  const resend = useResendInvite(user.id);
  const isExpired = user.inviteStatus === "expired";
  const resendInvite = () =>
    resend.mutate(undefined, { onError: (error) => toast.showError(error.message) });
  return (
    <>
      <Notice
        tone="warning"
        icon={isExpired ? "warning" : "mail-unread"}
        title={isExpired ? "Their invite has expired" : "They haven't joined yet"}
        message="A new invite replaces the earlier code."
      />
      <Button
        label="Resend invite"
        icon="paper-plane-outline"
        variant="tonal"
        isBusy={resend.isPending}
        onPress={resendInvite}
      />
      {resend.isSuccess && (
        <Sheet title="Invite sent" onClose={resend.reset}>
          <InviteDetails invitedUser={resend.data} />
          <Button label="Done" variant="secondary" onPress={resend.reset} />
        </Sheet>
      )}
    </>
  );
}

function DeactivatedSection({ user }) {
  const navigation = useNavigation();
  const toast = useToast();
  const userUpdate = useUpdateUser(user.id);
  const { data: openWork } = useOpenWork(user.id);

  async function reactivateUser() {
    try {
      await userUpdate.mutateAsync({ active: true });
      toast.showSuccess("User reactivated");
    } catch (error) {
      toast.showError(error.message);
    }
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="ban"
        title="Deactivated"
        message="They can't sign in. Their history is kept."
      />
      <Button
        label="Reactivate user"
        icon="refresh"
        variant="tonal"
        isBusy={userUpdate.isPending}
        onPress={reactivateUser}
      />
      {openWork && hasOpenWork(openWork) && (
        <Button
          label="Hand over open work"
          icon="git-branch-outline"
          variant="tonal"
          onPress={() => navigation.navigate("UserHandover", { userId: user.id })}
        />
      )}
    </>
  );
}

/** Explains why `user` cannot sign in, and offers the remedy. Renders nothing when they can. */
export function UserStatusSection({ user }) {
  if (!user.active) return <DeactivatedSection user={user} />;
  return user.inviteStatus === "accepted" ? null : <InvitedSection user={user} />;
}
