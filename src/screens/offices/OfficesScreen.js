import { AddButton, EmptyState, QueryScrollContent, Screen } from "../../components";
import { OfficeCard, useOffices } from "../../features/offices";

export function OfficesScreen({ navigation }) {
  const query = useOffices();
  const openForm = (officeId) => navigation.navigate("OfficeForm", { officeId });

  function renderOffices(offices) {
    if (offices.length === 0) {
      return (
        <EmptyState
          icon="business"
          title="No offices yet – add your first"
          message="People check in when their phone is at their office."
          action={{ label: "Add office", icon: "add", onPress: openForm }}
        />
      );
    }
    return offices.map((office) => (
      <OfficeCard key={office.id} office={office} onPress={() => openForm(office.id)} />
    ));
  }

  return (
    <Screen title="Offices" action={<AddButton label="New office" onPress={openForm} />}>
      <QueryScrollContent query={query}>{renderOffices}</QueryScrollContent>
    </Screen>
  );
}
