import { formatRate } from "../../../helpers/format";
import { isTargetGone } from "./queuedWrites";

const RECORD_KINDS = {
  candidates: { noun: "candidate", icon: "person", tone: "success", formName: "CandidateForm" },
  submissions: {
    noun: "submission",
    icon: "paper-plane",
    tone: "accent",
    formName: "SubmissionForm",
  },
  interviews: { noun: "interview", icon: "calendar", tone: "violet", formName: "InterviewForm" },
};
const UNKNOWN_KIND = { noun: "record", icon: "document-text", tone: "neutral" };

// The names that do not read well when they are split into words.
const FIELD_LABELS = {
  durationMinutes: "Duration",
  experienceYears: "Experience",
  followedUpAt: "Follow-up",
  meetingUrl: "Meeting link",
  ownerId: "Recruiter",
  startsAt: "Time",
  submittedAt: "Date",
  supportUserId: "Support person",
};

// The fields whose stored value is what the user typed, not an id, enum value or date.
const TYPED_FIELD_NAMES = [
  "fullName",
  "jobTitle",
  "location",
  "email",
  "phone",
  "vendorName",
  "vendorContact",
  "client",
  "jobLocation",
  "rate",
  "note",
  "notes",
];

export function getRecordKind(write) {
  return RECORD_KINDS[write.resourceName] ?? UNKNOWN_KIND;
}

/** "Job title" for jobTitle, and "Candidate" for candidateId. */
function formatFieldName(name) {
  const words = name.replace(/Id$/, "").replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return FIELD_LABELS[name] ?? words[0].toUpperCase() + words.slice(1);
}

/** "New candidate" or "Edited rate, notes". */
export function describeOperation(write) {
  if (write.operation === "create") return `New ${getRecordKind(write).noun}`;
  return `Edited ${Object.keys(write.fields).map(formatFieldName).join(", ").toLowerCase()}`;
}

/** Returns one line for each typed value, so that the user can copy it from a refused write. */
export function describeTypedValues({ fields }) {
  const formatValue = (name) => (name === "rate" ? formatRate(Number(fields.rate)) : fields[name]);
  return TYPED_FIELD_NAMES.filter((name) => (fields[name] ?? "") !== "")
    .map((name) => `${formatFieldName(name)}: ${formatValue(name)}`)
    .join("\n");
}

/** Returns one line for each invalid field, or undefined when `refusal` names none. */
export function describeFieldErrors({ fields }) {
  if (!fields) return undefined;
  const { non_field_errors: generalMessages = [], ...messagesByField } = fields;
  const lines = Object.entries(messagesByField).map(
    ([name, messages]) => `${formatFieldName(name)}: ${messages[0]}`,
  );
  return [...generalMessages, ...lines].join("\n");
}

function isFixable(write) {
  const { code, fields } = write.refusal;
  // No form changes the candidate of a saved record.
  return !isTargetGone(write) && code !== "permission_denied" && !fields?.candidateId;
}

/** Returns the [name, params] of the form that corrects `write`, or null when none can. */
export function getFixRoute(write) {
  const { noun, formName } = getRecordKind(write);
  return formName && isFixable(write) ? [formName, { [`${noun}Id`]: write.recordId }] : null;
}
