export { AttendanceSummary } from "./components/AttendanceSummary";
export { Breakdown } from "./components/Breakdown";
export { InsightsContent } from "./components/InsightsContent";
export { PeriodSummary } from "./components/PeriodSummary";
export { usePersonInsights, useTeamInsights } from "./hooks/useInsightQueries";
