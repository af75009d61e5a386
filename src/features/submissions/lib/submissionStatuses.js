export const SUBMISSION_STATUSES = {
  submitted: { label: "Submitted", tone: "accent", icon: "paper-plane" },
  interview: { label: "Interview", tone: "violet", icon: "calendar" },
  placed: { label: "Placed", tone: "success", icon: "ribbon" },
  rejected: { label: "Rejected", tone: "danger", icon: "close-circle" },
  withdrawn: { label: "Withdrawn", tone: "neutral", icon: "arrow-undo" },
};

export function isOpenSubmission({ status }) {
  return status === "submitted" || status === "interview";
}

export function canEditSubmission(submission, user) {
  return user.role === "admin" || submission.userId === user.id;
}
