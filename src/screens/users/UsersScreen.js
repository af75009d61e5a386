import { AddButton, NoMatchState, PagedList, Screen, useFilters } from "../../components";
import { useColleagues } from "../../features/colleagues";
import { UserCard, UserFilters, useUserList } from "../../features/users";
import { formatCount } from "../../helpers/format";

export function UsersScreen({ navigation, route }) {
  const { filters, resetKey, updateFilters, clearFilters } = useFilters(route.params);
  const query = useUserList(filters);
  const activeUsers = useColleagues().data?.filter((colleague) => colleague.active);

  return (
    <Screen
      title="Users"
      subtitle={
        activeUsers && `${formatCount(activeUsers.length, "person", "people")} on your team`
      }
      action={<AddButton label="Invite a user" onPress={() => navigation.navigate("UserForm")} />}
    >
      <PagedList
        query={query}
        header={<UserFilters key={resetKey} filters={filters} onChange={updateFilters} />}
        renderRow={(user) => (
          <UserCard
            user={user}
            onPress={() => navigation.navigate("UserForm", { userId: user.id })}
          />
        )}
        // The unfiltered list always contains the current user.
        emptyState={<NoMatchState onClear={clearFilters} />}
      />
    </Screen>
  );
}
