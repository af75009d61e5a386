export const TARGET_TYPES = {
  candidate: { label: "Candidate", icon: "person", tone: "success" },
  submission: { label: "Submission", icon: "paper-plane", tone: "accent" },
  interview: { label: "Interview", icon: "calendar", tone: "violet" },
  requirement: { label: "Requirement", icon: "briefcase", tone: "warning" },
};
