import { RankingsScreen } from "./RankingsScreen";
import { ScoreScreen } from "./ScoreScreen";

export const rankingsRoutes = [
  { name: "Rankings", component: RankingsScreen },
  { name: "Score", component: ScoreScreen },
];
