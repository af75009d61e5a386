import {
  EmptyState,
  IconButton,
  NoMatchState,
  PagedList,
  RowGroup,
  Screen,
  useFilters,
  useToast,
} from "../../components";
import {
  formatUnreadCount,
  NotificationFilters,
  NotificationRow,
  useLocalUnreadSummary,
  useMarkAllRead,
  useNotificationList,
  useUnreadSummary,
} from "../../features/notifications";
import { PushPermissionNotice } from "../../features/push";
import { formatDayHeading, formatTime, getDateString } from "../../helpers/time";

function MarkAllReadButton() {
  const toast = useToast();
  const { mutateAsync: markAllRead, isPending } = useMarkAllRead();

  async function handlePress() {
    try {
      await markAllRead();
      toast.showSuccess("All marked as read");
    } catch (error) {
      toast.showError(error.message);
    }
  }

  return (
    <IconButton
      icon="checkmark-done"
      color="accent"
      label="Mark all read"
      disabled={isPending}
      onPress={handlePress}
    />
  );
}

function InboxEmptyState({ filters, onClear }) {
  if (filters.kind) return <NoMatchState onClear={onClear} />;
  if (filters.isUnread) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title="You're all caught up"
        action={{ label: "Show all", variant: "tonal", onPress: onClear }}
      />
    );
  }
  return (
    <EmptyState
      icon="notifications"
      title="No notifications yet"
      message="Feedback, new assignments and interview reminders show up here."
    />
  );
}

export function NotificationsScreen({ route }) {
  const { filters, hasFilters, updateFilters, clearFilters } = useFilters(route.params);
  const query = useNotificationList(filters);
  const unreadCount = useLocalUnreadSummary(useUnreadSummary().data).unreadNotificationCount;
  const isInboxEmpty = query.isSuccess && query.rows.length === 0 && !hasFilters;

  return (
    <Screen
      title="Notifications"
      subtitle={unreadCount > 0 && `${formatUnreadCount(unreadCount)} unread`}
      action={unreadCount > 0 && <MarkAllReadButton />}
    >
      <PagedList
        query={query}
        header={
          <>
            <PushPermissionNotice />
            {!isInboxEmpty && <NotificationFilters filters={filters} onChange={updateFilters} />}
          </>
        }
        getSectionTitle={({ createdAt }) => formatDayHeading(getDateString(createdAt))}
        renderRow={(notification) => (
          <RowGroup>
            <NotificationRow notification={notification} formatCreatedAt={formatTime} />
          </RowGroup>
        )}
        emptyState={<InboxEmptyState filters={filters} onClear={clearFilters} />}
      />
    </Screen>
  );
}
