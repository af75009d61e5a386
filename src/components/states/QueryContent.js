import { useNavigation } from "@react-navigation/native";

import { useIsOnline } from "../../api/useIsOnline";
import { Notice } from "../display/Notice";
import { ScrollContent } from "../layout/ScrollContent";
import { EmptyState } from "./EmptyState";
import { CardListSkeleton } from "./Skeleton";

export function isRecordGone(query) {
  return query.error?.status === 404;
}

/** Renders `children(query.data)`, or the loading, offline, error or gone state. */
export function QueryContent({ query, skeleton = <CardListSkeleton />, children }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (isRecordGone(query)) {
    return (
      <EmptyState
        icon="archive"
        tone="neutral"
        title="No longer available"
        message="This record was deleted or is no longer assigned to you."
        action={{ label: "Go back", variant: "tonal", onPress: navigation.goBack }}
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused || (query.isError && !isOnline)) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title="You're offline"
        message="This isn't saved on your phone yet. It will load when you're back online."
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="Couldn't load this"
        message={query.error.message}
        action={{ label: "Retry", icon: "refresh", onPress: query.refetch }}
      />
    );
  }
  return skeleton;
}

/** Reports a failed refetch above the cached data that stays on screen. */
export function RefetchErrorNotice({ query }) {
  if (!query.isError || query.data === undefined || isRecordGone(query)) return null;
  return (
    <Notice
      tone="warning"
      title={query.error.message}
      message="Showing what was last loaded."
      action={{ label: "Retry", onPress: query.refetch }}
    />
  );
}

/** The scrolling body of a screen that shows one query, with pull to refresh and every state. */
export function QueryScrollContent({ query, header, skeleton, children }) {
  return (
    <ScrollContent onRefresh={query.refetch}>
      {header}
      <RefetchErrorNotice query={query} />
      <QueryContent query={query} skeleton={skeleton}>
        {children}
      </QueryContent>
    </ScrollContent>
  );
}
