import { EmptyState, Notice } from "../../../components";
import { formatTime } from "../../../helpers/time";
import { RequestList, useRequestSelection } from "../../reviews";
import { CORRECTION_RESOURCE } from "../api/attendanceApi";
import { CORRECTION_KINDS, formatOfficeTime, formatWorkDate } from "../lib/attendanceLabels";

function formatTimeChange(requestedAt, recordedAt, timeZone) {
  if (!requestedAt)
    return recordedAt ? `${formatOfficeTime(recordedAt, timeZone)}, as recorded` : "none";
  const requestedTime = formatOfficeTime(requestedAt, timeZone);
  return recordedAt ? `${requestedTime}, was ${formatTime(recordedAt, timeZone)}` : requestedTime;
}

/** @param {import("../../../api/schema").components["schemas"]["Correction"]} correction */
function describeCorrection(correction) {
  const { checkInAt, checkOutAt, recordedCheckInAt, recordedCheckOutAt, timeZone } = correction;
  const lines = [
    `In: ${formatTimeChange(checkInAt, recordedCheckInAt, timeZone)}`,
    `Out: ${formatTimeChange(checkOutAt, recordedCheckOutAt, timeZone)}`,
  ];
  return {
    kind: CORRECTION_KINDS[correction.kind],
    datesText: formatWorkDate(correction.workDate),
    details: <Notice icon="time" message={lines.join("\n")} />,
  };
}

export function CorrectionList({ onAdd }) {
  const selection = useRequestSelection();
  return (
    <RequestList
      resource={CORRECTION_RESOURCE}
      selection={selection}
      describeRequest={describeCorrection}
      emptyState={
        <EmptyState
          icon="create"
          tone="accent"
          title="No corrections yet"
          message="Missed a check-in or check-out, or worked remotely? Ask an admin to fix the day."
          action={{ label: "Request a correction", icon: "add", onPress: onAdd }}
        />
      }
    />
  );
}
