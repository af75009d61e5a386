import { formatCount } from "../../../helpers/format";
import { formatDate, getDateString } from "../../../helpers/time";

// The server stops counting at 100.
const MAX_EXACT_COUNT = 99;

// In order of urgency. `nouns` are the singular and plural that follow the count.
const ATTENTION_KINDS = [
  {
    countField: "pendingLeaveCount",
    nouns: ["leave request"],
    getSubtitle: (home) => `Oldest from ${formatDate(getDateString(home.oldestPendingLeaveAt))}`,
    icon: "sunny",
    tone: "violet",
    route: ["Leave"],
  },
  {
    countField: "pendingCorrectionCount",
    nouns: ["attendance correction"],
    getSubtitle: () => "Waiting for your decision",
    icon: "create",
    tone: "accent",
    route: ["Corrections"],
  },
  {
    countField: "missingOutcomeCount",
    nouns: ["interview needs an outcome", "interviews need an outcome"],
    getSubtitle: () => "Record how it went",
    icon: "calendar",
    tone: "violet",
    route: ["Interviews", { needsOutcome: true }],
  },
  {
    countField: "quietSubmissionCount",
    nouns: ["submission to follow up", "submissions to follow up"],
    getSubtitle: () => "No news in 5 days",
    icon: "paper-plane",
    tone: "primary",
    route: ["Submissions", { isQuiet: true }],
  },
  {
    countField: "unsubmittedRequirementCount",
    nouns: ["requirement to cover", "requirements to cover"],
    getSubtitle: () => "Open, with no submission yet",
    icon: "briefcase",
    tone: "accent",
    route: ["Requirements", { hasNoSubmissions: true }],
  },
  {
    countField: "idleCandidateCount",
    nouns: ["idle consultant"],
    getSubtitle: () => "No submission in 7 days",
    icon: "hourglass",
    tone: "warning",
    route: ["Candidates", { isIdle: true }],
  },
  {
    countField: "expiringVisaCount",
    nouns: ["visa expires soon", "visas expire soon"],
    getSubtitle: () => "Within 90 days, or already expired",
    icon: "document-text",
    tone: "danger",
    route: ["Candidates", { visaExpiresSoon: true }],
  },
  {
    countField: "endingPlacementCount",
    nouns: ["placement ends soon", "placements end soon"],
    getSubtitle: () => "Within 30 days",
    icon: "ribbon",
    tone: "success",
    route: ["Placements", { endsSoon: true }],
  },
];

/** Returns { key, title, subtitle, icon, tone, route } for each non-zero count of `home`. */
export function listAttentionItems(home) {
  return ATTENTION_KINDS.filter(({ countField }) => home[countField] > 0).map(
    ({ countField, nouns, getSubtitle, ...item }) => {
      const count = home[countField];
      const [singularNoun, pluralNoun = `${singularNoun}s`] = nouns;
      const title =
        count > MAX_EXACT_COUNT
          ? `${MAX_EXACT_COUNT}+ ${pluralNoun}`
          : formatCount(count, singularNoun, pluralNoun);
      return { ...item, key: countField, title, subtitle: getSubtitle(home) };
    },
  );
}
