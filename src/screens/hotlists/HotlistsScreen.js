import { AddButton, EmptyState, PagedList, RowGroup, Screen } from "../../components";
import { SavedHotlistRow, useHotlistList } from "../../features/hotlists";

export function HotlistsScreen({ navigation }) {
  const query = useHotlistList();
  const openHotlist = (hotlistId) => navigation.navigate("Hotlist", { hotlistId });
  return (
    <Screen title="Hotlists" action={<AddButton label="New hotlist" onPress={openHotlist} />}>
      <PagedList
        query={query}
        renderRow={(hotlist) => (
          <RowGroup>
            <SavedHotlistRow hotlist={hotlist} onPress={() => openHotlist(hotlist.id)} />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon="flame"
            title="No hotlists yet – build your first"
            message="Pick available consultants and copy them for vendors, with initials only."
            action={{ label: "Build a hotlist", icon: "add", onPress: openHotlist }}
          />
        }
      />
    </Screen>
  );
}
