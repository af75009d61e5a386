import { joinParts } from "../../../helpers/format";
import { getInterviewPhase } from "./interviewTimes";

export const INTERVIEW_ROUNDS = {
  screening: { label: "Screening", shortLabel: "Screen", nextRound: "r1" },
  r1: { label: "Round 1", shortLabel: "R1", nextRound: "r2" },
  r2: { label: "Round 2", shortLabel: "R2", nextRound: "r3" },
  r3: { label: "Round 3", shortLabel: "R3", nextRound: "final" },
  final: { label: "Final", shortLabel: "Final", nextRound: "client" },
  client: { label: "Client round", shortLabel: "Client", nextRound: "client" },
};

export const INTERVIEW_MODES = {
  video: { label: "Video", icon: "videocam-outline" },
  phone: { label: "Phone", icon: "call-outline" },
  onsite: { label: "On site", icon: "business-outline" },
};

export const INTERVIEW_OUTCOMES = {
  scheduled: { label: "Scheduled", tone: "accent" },
  cleared: { label: "Cleared", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
  no_show: { label: "No show", tone: "danger" },
  rescheduled: { label: "Rescheduled", tone: "neutral" },
  cancelled: { label: "Cancelled", tone: "neutral" },
};

const STATUS_BY_PHASE = {
  current: { label: "Happening now", tone: "success" },
  ended: { label: "Needs outcome", tone: "warning" },
};

/** Returns the { label, tone } of `interview` at the time `now`. */
export function describeInterviewStatus(interview, now) {
  return (
    STATUS_BY_PHASE[getInterviewPhase(interview, now)] ?? INTERVIEW_OUTCOMES[interview.outcome]
  );
}

/** "Arjun Rao · Halden Bank". */
export function formatInterviewTitle({ candidateName, client }) {
  return joinParts(candidateName, client);
}

/** "Halden Bank · via Brightpath". */
export function formatClientAndVendor({ client, vendorName }) {
  return joinParts(client, vendorName && `via ${vendorName}`);
}
