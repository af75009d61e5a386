// Icons are Ionicons names without the "-outline" suffix.
const DESTINATIONS = {
  Home: { label: "Home", icon: "home" },
  Candidates: { label: "Candidates", icon: "people" },
  Submissions: { label: "Submissions", icon: "paper-plane" },
  Placements: { label: "Placements", icon: "ribbon" },
  Interviews: { label: "Interviews", icon: "calendar" },
  Requirements: { label: "Requirements", icon: "briefcase" },
  Hotlists: { label: "Hotlists", icon: "flame" },
  Attendance: { label: "Attendance", icon: "time" },
  Leave: { label: "Leave", icon: "sunny" },
  Rankings: { label: "Rankings", icon: "trophy" },
  Insights: { label: "Insights", icon: "stats-chart" },
  PersonInsights: { label: "My performance", icon: "stats-chart" },
  Users: { label: "Users", icon: "people" },
  Offices: { label: "Offices", icon: "business" },
  Assignments: { label: "Assignments", icon: "git-branch" },
  Feedback: { label: "Feedback", icon: "chatbubble-ellipses" },
  ImportExport: { label: "Import", adminLabel: "Import and export", icon: "swap-vertical" },
  CompanySettings: { label: "Company settings", icon: "settings" },
  Sync: { label: "Sync", icon: "sync" },
  Profile: { label: "Profile", icon: "person-circle" },
};

const LOG_SUBMISSION = { name: "SubmissionForm", label: "Log submission" };
const PERSONAL_ITEMS = ["Attendance", "Leave", "PersonInsights", "Feedback"];
const ACCOUNT_SECTION = { items: ["Sync", "Profile"] };

/** The tabs, the actions of the centre button and the drawer sections of each role. */
export const WORKSPACES = {
  bench_sales: {
    tabs: ["Home", "Candidates", "Interviews", "Rankings"],
    actions: [LOG_SUBMISSION],
    drawer: [
      {
        items: [
          "Home",
          "Submissions",
          "Placements",
          "Hotlists",
          "Requirements",
          "Assignments",
          "ImportExport",
        ],
      },
      { title: "You", items: PERSONAL_ITEMS },
      ACCOUNT_SECTION,
    ],
  },
  tech_recruiter: {
    tabs: ["Home", "Candidates", "Requirements", "Rankings"],
    actions: [LOG_SUBMISSION],
    drawer: [
      {
        items: [
          "Home",
          "Submissions",
          "Placements",
          "Interviews",
          "Hotlists",
          "Assignments",
          "ImportExport",
        ],
      },
      { title: "You", items: PERSONAL_ITEMS },
      ACCOUNT_SECTION,
    ],
  },
  support: {
    tabs: ["Home", "Interviews", "Attendance", "Rankings"],
    actions: [{ name: "InterviewForm", label: "Log interview" }],
    drawer: [
      { items: ["Home", "Candidates", "Leave", "PersonInsights", "Feedback"] },
      ACCOUNT_SECTION,
    ],
  },
  admin: {
    tabs: ["Home", "Candidates", "Insights", "Rankings"],
    actions: [
      { name: "UserForm", label: "Invite a user", icon: "person-add", tone: "accent" },
      { name: "AssignmentForm", label: "Assign candidates", icon: "git-branch", tone: "violet" },
      {
        name: "FeedbackForm",
        label: "Send feedback",
        icon: "chatbubble-ellipses",
        tone: "primary",
      },
      { name: "CandidateForm", label: "Add candidate", icon: "people", tone: "success" },
    ],
    drawer: [
      {
        items: [
          "Home",
          "Submissions",
          "Placements",
          "Interviews",
          "Requirements",
          "Hotlists",
          "Attendance",
          "Leave",
        ],
      },
      {
        title: "Admin",
        items: ["Users", "Offices", "Assignments", "Feedback", "ImportExport", "CompanySettings"],
      },
      ACCOUNT_SECTION,
    ],
  },
};

export function getDestination(routeName) {
  return DESTINATIONS[routeName];
}
