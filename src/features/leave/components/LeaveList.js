import { EmptyState, Notice } from "../../../components";
import { RequestList } from "../../reviews";
import { LEAVE_RESOURCE } from "../api/leaveApi";
import { formatLeaveDates, formatOverlaps, LEAVE_TYPES } from "../lib/leaveLabels";
import { LeaveSummaryCard } from "./LeaveSummaryCard";

/** @param {import("../../../api/schema").components["schemas"]["Leave"]} leave */
function describeLeave(leave) {
  return {
    kind: LEAVE_TYPES[leave.type],
    datesText: formatLeaveDates(leave),
    details: leave.overlaps.length > 0 && (
      <Notice icon="people" message={formatOverlaps(leave.overlaps)} />
    ),
  };
}

export function LeaveList({ selection, onAdd }) {
  return (
    <RequestList
      resource={LEAVE_RESOURCE}
      selection={selection}
      describeRequest={describeLeave}
      ownHeader={<LeaveSummaryCard />}
      emptyState={
        <EmptyState
          icon="sunny"
          tone="violet"
          title="No leave yet"
          message="Ask for time off here, and you'll be notified of the answer."
          action={{ label: "Request leave", icon: "add", onPress: onAdd }}
        />
      }
    />
  );
}
