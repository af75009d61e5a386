import { CorrectionMenuBadge } from "../../features/attendance";
import { AttendanceScreen } from "./AttendanceScreen";
import { CorrectionFormScreen } from "./CorrectionFormScreen";
import { CorrectionsScreen } from "./CorrectionsScreen";
import { TeamAttendanceScreen } from "./TeamAttendanceScreen";

export const attendanceRoutes = [
  { name: "Attendance", component: AttendanceScreen, MenuBadge: CorrectionMenuBadge },
  { name: "TeamAttendance", component: TeamAttendanceScreen, roles: ["admin"] },
  { name: "Corrections", component: CorrectionsScreen },
  { name: "CorrectionForm", component: CorrectionFormScreen },
];
