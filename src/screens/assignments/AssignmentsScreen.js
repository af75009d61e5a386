import {
  AddButton,
  EmptyState,
  NoMatchState,
  PagedList,
  Screen,
  useFilters,
} from "../../components";
import { AssignmentCard, useAssignmentList } from "../../features/assignments";
import { CandidateFilters } from "../../features/candidates";
import { useCurrentUser } from "../../features/session";
import { formatDayHeading, getDateString } from "../../helpers/time";

function NoAssignmentsState({ onAdd }) {
  return (
    <EmptyState
      icon="git-branch"
      title="No assignments yet"
      message={
        onAdd
          ? "Hand one or many candidates to a recruiter. They're notified at once."
          : "Candidates that an admin assigns to you show up here."
      }
      action={onAdd && { label: "Assign candidates", icon: "add", onPress: onAdd }}
    />
  );
}

export function AssignmentsScreen({ navigation, route }) {
  const isAdmin = useCurrentUser().role === "admin";
  const { filters, hasFilters, resetKey, updateFilters, clearFilters } = useFilters(route.params);
  const query = useAssignmentList(filters);
  const openForm = isAdmin ? () => navigation.navigate("AssignmentForm") : undefined;
  const hasNoAssignments = query.isSuccess && query.rows.length === 0 && !hasFilters;

  return (
    <Screen
      title="Assignments"
      subtitle={isAdmin ? "Across your company" : "Candidates assigned to you"}
      action={openForm && <AddButton label="New assignment" onPress={openForm} />}
    >
      <PagedList
        query={query}
        header={
          !hasNoAssignments && (
            <CandidateFilters key={resetKey} filters={filters} onChange={updateFilters} />
          )
        }
        getSectionTitle={({ assignedAt }) => formatDayHeading(getDateString(assignedAt))}
        renderRow={(assignment) => (
          <AssignmentCard
            assignment={assignment}
            showOwner={isAdmin}
            onPress={() => navigation.navigate("CandidateDetail", { candidateId: assignment.id })}
          />
        )}
        emptyState={
          hasFilters ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <NoAssignmentsState onAdd={openForm} />
          )
        }
      />
    </Screen>
  );
}
