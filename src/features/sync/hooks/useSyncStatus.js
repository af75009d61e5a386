import { useSelector } from "react-redux";

import { useIsOnline } from "../../../api/useIsOnline";
import { selectQueuedWrites, selectRetryReason } from "../../../redux/writeQueueSlice";

export function useSyncStatus() {
  const writes = useSelector(selectQueuedWrites);
  return {
    isOnline: useIsOnline(),
    retryReason: useSelector(selectRetryReason),
    writes,
    refusedWrites: writes.filter((write) => write.refusal),
    waitingWrites: writes.filter((write) => !write.refusal),
  };
}
