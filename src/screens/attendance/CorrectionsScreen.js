import { AddButton, Screen } from "../../components";
import { CorrectionList } from "../../features/attendance";

export function CorrectionsScreen({ navigation }) {
  const openForm = () => navigation.navigate("CorrectionForm");
  return (
    <Screen title="Corrections" action={<AddButton label="New correction" onPress={openForm} />}>
      <CorrectionList onAdd={openForm} />
    </Screen>
  );
}
