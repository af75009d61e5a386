import { AddButton, Screen } from "../../components";
import { ExportButton } from "../../features/exports";
import { LeaveList } from "../../features/leave";
import { useRequestSelection } from "../../features/reviews";

export function LeaveScreen({ navigation }) {
  const selection = useRequestSelection();
  const openForm = () => navigation.navigate("LeaveForm");
  return (
    <Screen
      title="Leave"
      action={
        <>
          <ExportButton kind="leave" filters={selection.filters} />
          <AddButton label="New leave request" onPress={openForm} />
        </>
      }
    >
      <LeaveList selection={selection} onAdd={openForm} />
    </Screen>
  );
}
