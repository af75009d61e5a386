import { useNavigation } from "@react-navigation/native";

import { Button, ListRow, Notice, renderDetailRows, RowGroup, Sheet } from "../../../components";
import { formatDateAs } from "../../../helpers/time";
import { useCurrentUser } from "../../session";
import {
  describeDay,
  formatDayLeave,
  formatDistance,
  formatDuration,
  formatOfficeTime,
} from "../lib/attendanceLabels";

function renderDetails(attendance) {
  const { checkInAt, checkOutAt, timeZone, isCheckOutOutsideRadius } = attendance;
  const isLateAndIncomplete = attendance.isLate && attendance.status === "incomplete";
  const valuesByLabel = {
    "Check-in": formatOfficeTime(checkInAt, timeZone) + (isLateAndIncomplete ? " · late" : ""),
    "Check-out": checkOutAt ? formatOfficeTime(checkOutAt, timeZone) : "None",
    Worked: checkOutAt && formatDuration(attendance.workedMinutes),
    "Checked out from":
      isCheckOutOutsideRadius && `${formatDistance(attendance.checkOutDistanceM)} away`,
    Corrected: attendance.isCorrected && (attendance.isRemote ? "Remote day" : "By request"),
  };
  return renderDetailRows(valuesByLabel);
}

/** The detail of one `day` of `calendar`. With `isOwn` it offers a correction or leave. */
export function DaySheet({ day, calendar, isOwn, onClose }) {
  const navigation = useNavigation();
  const { office } = useCurrentUser();
  const { date, status, attendance, leave, holidayName } = day;
  const { label, icon, tone } = describeDay(day, calendar.currentDate);
  const hasPendingCorrection = calendar.pendingCorrectionDates.includes(date);
  const isWorkingDay = status !== "holiday" && status !== "day_off";
  const canCorrect =
    isOwn && office !== null && date <= calendar.currentDate && !hasPendingCorrection;
  const canRequestLeave = isOwn && isWorkingDay && !attendance && !leave;
  const kind = status === "incomplete" ? "missed_check_out" : "missed_check_in";

  function openForm(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <Sheet title={formatDateAs(date, "dddd, MMMM D")} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon={icon}
          tone={tone}
          title={label}
          subtitle={leave ? formatDayLeave(leave) : holidayName}
        />
        {attendance && renderDetails(attendance)}
      </RowGroup>
      {hasPendingCorrection && (
        <Notice tone="warning" icon="hourglass" title="A correction is waiting for approval" />
      )}
      {canCorrect && (
        <Button
          label="Request a correction"
          variant={status === "incomplete" || status === "absent" ? "primary" : "secondary"}
          onPress={() => openForm("CorrectionForm", { workDate: date, kind })}
        />
      )}
      {canRequestLeave && (
        <Button
          label="Request leave"
          variant="secondary"
          onPress={() => openForm("LeaveForm", { date })}
        />
      )}
    </Sheet>
  );
}
