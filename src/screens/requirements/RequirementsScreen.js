import {
  AddButton,
  EmptyState,
  NoMatchState,
  PagedList,
  Screen,
  useFilters,
} from "../../components";
import {
  RequirementCard,
  RequirementFilters,
  useRequirementList,
} from "../../features/requirements";
import { useCurrentUser } from "../../features/session";

export function RequirementsScreen({ navigation, route }) {
  const { role } = useCurrentUser();
  const { filters, hasFilters, resetKey, updateFilters, clearFilters } = useFilters(
    route.params ?? { status: "open" },
  );
  const query = useRequirementList(filters);
  const isOpenList = filters.status === "open" && Object.keys(filters).length === 1;
  const openForm = () => navigation.navigate("RequirementForm");

  return (
    <Screen
      title="Requirements"
      subtitle={role === "admin" ? "Across your company" : "Added by or assigned to you"}
      action={<AddButton label="New requirement" onPress={openForm} />}
    >
      <PagedList
        query={query}
        header={<RequirementFilters key={resetKey} filters={filters} onChange={updateFilters} />}
        renderRow={(requirement) => (
          <RequirementCard
            requirement={requirement}
            onPress={() =>
              navigation.navigate("RequirementDetail", { requirementId: requirement.id })
            }
          />
        )}
        emptyState={
          hasFilters && !isOpenList ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="briefcase"
              title={isOpenList ? "No open requirements" : "No requirements yet"}
              message="Add a client's job, and your candidates are ranked by how well they fit."
              action={{ label: "Add requirement", icon: "add", onPress: openForm }}
            />
          )
        }
      />
    </Screen>
  );
}
