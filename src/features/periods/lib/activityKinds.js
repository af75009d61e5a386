/** The kinds of record that count in a period. `kind` is also the key of its point weight. */
export const ACTIVITY_KINDS = [
  {
    kind: "submission",
    label: "Submissions",
    singularLabel: "Submission",
    countField: "submissionCount",
    routeName: "Submissions",
    icon: "paper-plane",
    tone: "accent",
  },
  {
    kind: "interview",
    label: "Interviews",
    singularLabel: "Interview",
    countField: "interviewCount",
    routeName: "Interviews",
    routeFilters: { isCounted: true },
    icon: "calendar",
    tone: "violet",
  },
  {
    kind: "placement",
    label: "Placements",
    singularLabel: "Placement",
    countField: "placementCount",
    routeName: "Placements",
    icon: "ribbon",
    tone: "success",
  },
];

export function findActivityKind(kind) {
  return ACTIVITY_KINDS.find((activity) => activity.kind === kind);
}

/** The topics whose changes alter a period's counts, targets or points. */
export const ACTIVITY_TOPICS = [
  "submissions",
  "interviews",
  "placements",
  "users",
  "offices",
  "company",
];
