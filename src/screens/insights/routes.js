import { InsightsScreen } from "./InsightsScreen";
import { PersonInsightsScreen } from "./PersonInsightsScreen";

export const insightsRoutes = [
  { name: "Insights", component: InsightsScreen, roles: ["admin"] },
  { name: "PersonInsights", component: PersonInsightsScreen },
];
