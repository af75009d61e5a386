import { LeaveMenuBadge } from "../../features/leave";
import { LeaveFormScreen } from "./LeaveFormScreen";
import { LeaveScreen } from "./LeaveScreen";

export const leaveRoutes = [
  { name: "Leave", component: LeaveScreen, MenuBadge: LeaveMenuBadge },
  { name: "LeaveForm", component: LeaveFormScreen },
];
