import { AddButton, EmptyState, ListRow, PagedList, RowGroup, Screen } from "../../components";
import { useColleague } from "../../features/colleagues";
import { useHotlistList } from "../../features/hotlists";
import { useCurrentUser } from "../../features/session";
import { formatCount, joinParts } from "../../helpers/format";
import { formatDate, getDateString } from "../../helpers/time";

function HotlistCard({ hotlist, onPress }) {
  const user = useCurrentUser();
  const author = useColleague(hotlist.userId);
  const subtitle = joinParts(
    formatCount(hotlist.candidateIds.length, "consultant"),
    hotlist.userId !== user.id && author?.fullName,
    formatDate(getDateString(hotlist.updatedAt)),
  );
  return (
    <RowGroup>
      <ListRow
        icon="flame"
        tone="violet"
        title={hotlist.name}
        subtitle={subtitle}
        onPress={onPress}
      />
    </RowGroup>
  );
}

export function HotlistsScreen({ navigation }) {
  const query = useHotlistList();
  const openHotlist = (hotlistId) => navigation.navigate("Hotlist", { hotlistId });
  return (
    <Screen title="Hotlists" action={<AddButton label="New hotlist" onPress={openHotlist} />}>
      <PagedList
        query={query}
        renderRow={(hotlist) => (
          <HotlistCard hotlist={hotlist} onPress={() => openHotlist(hotlist.id)} />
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
