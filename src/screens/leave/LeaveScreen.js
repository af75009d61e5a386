import { AddButton, Screen } from "../../components";
import { ExportButton } from "../../features/exports";
import { LeaveList } from "../../features/leave";

export function LeaveScreen({ navigation }) {
  const openForm = () => navigation.navigate("LeaveForm");
  return (
    <Screen
      title="Leave"
      action={
        <>
          <ExportButton kind="leave" />
          <AddButton label="New leave request" onPress={openForm} />
        </>
      }
    >
      <LeaveList onAdd={openForm} />
    </Screen>
  );
}
