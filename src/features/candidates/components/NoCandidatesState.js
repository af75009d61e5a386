import { EmptyState } from "../../../components";
import { useCurrentUser } from "../../session";

export function NoCandidatesState({ onAdd }) {
  const { role } = useCurrentUser();
  if (role === "support") {
    return (
      <EmptyState
        icon="people"
        title="No candidates yet"
        message="They show up here when a recruiter names you as their support person."
      />
    );
  }
  return (
    <EmptyState
      icon="people"
      title="No candidates yet – add your first"
      message="Consultants you market show up here, with every submission and interview."
      action={{ label: "Add candidate", icon: "add", onPress: onAdd }}
    />
  );
}
