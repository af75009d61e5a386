import { EmptyState, Notice, PagedList, Screen, ScreenBannerContext } from "../../components";
import {
  iterateSendableWrites,
  QueuedWriteCard,
  RetryNotice,
  useSyncStatus,
} from "../../features/sync";
import { formatCount } from "../../helpers/format";

const OFFLINE_NOTICE = (
  <Notice
    icon="cloud-offline"
    title="You're offline"
    message="Keep working. Candidates, submissions and interviews sync when you're back."
  />
);

export function SyncScreen() {
  const { isOnline, retryReason, writes, refusedWrites, waitingWrites } = useSyncStatus();
  const sendableWrites = new Set(iterateSendableWrites(writes));
  const rows = [...refusedWrites, ...waitingWrites].map((write) => ({
    id: String(write.sequence),
    write,
  }));

  function getWaitReason(write) {
    if (!sendableWrites.has(write)) return "Waiting for a change above";
    if (!isOnline) return "Waiting for a connection";
    return retryReason ? "Waiting for the server" : "Syncing now";
  }

  return (
    // The banner leads to this screen.
    <ScreenBannerContext value={null}>
      <Screen
        title="Sync"
        subtitle={writes.length > 0 && `${formatCount(writes.length, "change")} only on this phone`}
      >
        <PagedList
          query={{ rows, data: rows }}
          header={isOnline ? retryReason && <RetryNotice reason={retryReason} /> : OFFLINE_NOTICE}
          getSectionTitle={({ write }) => (write.refusal ? "Needs your attention" : "Waiting")}
          renderRow={({ write }) => (
            <QueuedWriteCard write={write} waitReason={getWaitReason(write)} />
          )}
          emptyState={
            <EmptyState
              icon="cloud-done"
              tone="success"
              title="Everything is synced"
              message="Work that you save without a connection waits here until it's sent."
            />
          }
        />
      </Screen>
    </ScreenBannerContext>
  );
}
