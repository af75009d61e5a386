export { LeaveFormFields } from "./components/LeaveFormFields";
export { LeaveList } from "./components/LeaveList";
export { LeaveMenuBadge } from "./components/LeaveMenuBadge";
export { useRequestLeave } from "./hooks/useLeave";
export { LEAVE_TYPES } from "./lib/leaveLabels";
