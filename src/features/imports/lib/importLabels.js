import { formatCount, formatNumber, joinParts } from "../../../helpers/format";

export const IMPORT_KINDS = {
  candidates: {
    title: "Candidates",
    subtitle: "From a bench sheet or hotlist",
    heading: "Bring in your bench sheet",
    noun: "candidate",
    icon: "people",
    tone: "success",
    routeName: "Candidates",
    topics: ["candidates"],
    requiredColumns: ["Name", "Skills", "Experience", "Visa", "Location"],
    optionalColumns: ["Job title", "Rate", "Relocation", "Availability", "Email", "Phone", "Notes"],
    adminNote: "Add an Owner column to hand candidates to recruiters. The rest are yours.",
  },
  submissions: {
    title: "Submissions",
    subtitle: "From your submission tracker",
    heading: "Bring in your tracker",
    noun: "submission",
    icon: "paper-plane",
    tone: "accent",
    routeName: "Submissions",
    topics: ["submissions", "placements"],
    requiredColumns: ["Date", "Candidate", "Vendor", "Job title", "Location"],
    optionalColumns: ["Submitted by", "Client", "Vendor contact", "Rate", "Status", "Start date"],
    adminNote: "Import the candidates first. Submissions count in rankings on their own dates.",
  },
  users: {
    title: "Users",
    subtitle: "Invite the whole team at once",
    heading: "Bring in your team",
    noun: "user",
    icon: "person-add",
    tone: "violet",
    routeName: "Users",
    topics: ["users"],
    requiredColumns: ["Name", "Email", "Role"],
    optionalColumns: ["Office", "Weekly target"],
    adminNote: "Everyone you import gets an invite by email.",
  },
};

export const IMPORT_STATUSES = {
  checking: { label: "Checking", tone: "accent", progressTitle: "Checking your file" },
  ready: { label: "To review", tone: "warning" },
  importing: { label: "Importing", tone: "accent", progressTitle: "Importing" },
  completed: { label: "Imported", tone: "success" },
  undoing: { label: "Undoing", tone: "accent", progressTitle: "Undoing the import" },
  undone: { label: "Undone", tone: "neutral" },
  failed: { label: "Failed", tone: "danger" },
};

export function isImportRunning(job) {
  return ["checking", "importing", "undoing"].includes(job?.status);
}

export function formatRecordCount(job, count) {
  return formatCount(count, IMPORT_KINDS[job.kind].noun);
}

/** "Rows 4, 9 and 12 more". */
export function formatRowNumbers({ rowNumbers, rowCount }) {
  const unlistedCount = rowCount - rowNumbers.length;
  const suffix = unlistedCount > 0 ? ` and ${formatNumber(unlistedCount)} more` : "";
  return `${rowCount === 1 ? "Row" : "Rows"} ${rowNumbers.join(", ")}${suffix}`;
}

export function formatOutcome(job) {
  switch (job.status) {
    case "failed":
      return job.failureMessage;
    case "checking":
      return "Reading the rows";
    case "undone":
      return `${formatRecordCount(job, job.removedRowCount)} removed`;
    default:
      return joinParts(
        `${formatRecordCount(job, job.validRowCount)} ${job.committedAt ? "added" : "ready"}`,
        job.duplicateRowCount > 0 && `${formatNumber(job.duplicateRowCount)} already here`,
        job.errorRowCount > 0 && `${formatNumber(job.errorRowCount)} to fix`,
      );
  }
}
