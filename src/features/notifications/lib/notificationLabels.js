const MAX_EXACT_COUNT = 99;

export const NOTIFICATION_KINDS = {
  feedback: { label: "Feedback", icon: "chatbubble-ellipses", tone: "primary" },
  assignment: { label: "Assignments", icon: "person-add", tone: "accent" },
  interview: { label: "Interviews", icon: "calendar", tone: "violet" },
  leave: { label: "Leave", icon: "sunny", tone: "violet" },
  attendance: { label: "Attendance", icon: "time", tone: "success" },
};

export function formatUnreadCount(count) {
  return count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
}
