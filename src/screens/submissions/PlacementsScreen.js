import { EmptyState, NoMatchState, PagedList, Screen, useFilters } from "../../components";
import { ExportButton } from "../../features/exports";
import { useCurrentUser } from "../../features/session";
import { PlacementCard, PlacementFilters, usePlacementList } from "../../features/submissions";
import { formatDateAs, getDateString } from "../../helpers/time";

export function PlacementsScreen({ navigation, route }) {
  const { timeZone } = useCurrentUser().company;
  const { filters, hasFilters, updateFilters, clearFilters } = useFilters(route.params);
  const query = usePlacementList(filters);
  const hasNoPlacements = query.isSuccess && query.rows.length === 0 && !hasFilters;

  return (
    <Screen title="Placements" action={<ExportButton kind="placements" filters={filters} />}>
      <PagedList
        query={query}
        header={!hasNoPlacements && <PlacementFilters filters={filters} onChange={updateFilters} />}
        getSectionTitle={({ createdAt }) =>
          `Placed in ${formatDateAs(getDateString(createdAt, timeZone), "MMMM YYYY")}`
        }
        renderRow={(placement) => (
          <PlacementCard
            showCandidate
            placement={placement}
            onPress={() =>
              navigation.navigate("SubmissionDetail", { submissionId: placement.submissionId })
            }
          />
        )}
        emptyState={
          hasFilters ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="ribbon"
              tone="success"
              title="No placements yet"
              message="Mark a submission as placed and it shows up here."
              action={{ label: "Open submissions", onPress: () => navigation.push("Submissions") }}
            />
          )
        }
      />
    </Screen>
  );
}
