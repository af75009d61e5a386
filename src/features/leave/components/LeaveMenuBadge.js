import { PendingCountBadge } from "../../reviews";
import { LEAVE_RESOURCE } from "../api/leaveApi";

export function LeaveMenuBadge() {
  return <PendingCountBadge resource={LEAVE_RESOURCE} />;
}
