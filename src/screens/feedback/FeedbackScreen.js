import {
  AddButton,
  EmptyState,
  NoMatchState,
  PagedList,
  Screen,
  useFilters,
} from "../../components";
import { FeedbackFilters, FeedbackPreviewCard, useFeedbackList } from "../../features/feedback";
import { useCurrentUser } from "../../features/session";

function NoFeedbackState({ onAdd }) {
  return (
    <EmptyState
      icon="chatbubble-ellipses"
      title={onAdd ? "No feedback yet – send your first" : "No feedback yet"}
      message={
        onAdd
          ? "Praise good work, or coach someone on a submission or interview."
          : "Notes from your admins show up here."
      }
      action={onAdd && { label: "Write feedback", icon: "add", onPress: onAdd }}
    />
  );
}

export function FeedbackScreen({ navigation, route }) {
  const isAdmin = useCurrentUser().role === "admin";
  const { filters, hasFilters, updateFilters, clearFilters } = useFilters(route.params);
  const query = useFeedbackList(filters);
  const openForm = isAdmin ? () => navigation.navigate("FeedbackForm") : undefined;
  const hasNoFeedback = query.isSuccess && query.rows.length === 0 && !hasFilters;

  return (
    <Screen
      title="Feedback"
      subtitle={isAdmin ? "Across your company" : "From your admins"}
      action={openForm && <AddButton label="New feedback" onPress={openForm} />}
    >
      <PagedList
        query={query}
        header={
          isAdmin &&
          !hasNoFeedback && <FeedbackFilters filters={filters} onChange={updateFilters} />
        }
        renderRow={(feedback) => (
          <FeedbackPreviewCard
            feedback={feedback}
            onPress={() => navigation.navigate("FeedbackDetail", { feedbackId: feedback.id })}
          />
        )}
        emptyState={
          hasFilters ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <NoFeedbackState onAdd={openForm} />
          )
        }
      />
    </Screen>
  );
}
