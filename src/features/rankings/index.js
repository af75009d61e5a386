export { RankingActionSheet } from "./components/RankingActionSheet";
export { RankingList } from "./components/RankingList";
export { RoleFilter } from "./components/RoleFilter";
export { ScoreCard } from "./components/ScoreCard";
export { ScoreRecordCard } from "./components/ScoreRecordCard";
export { useRankings, useScoreRecords } from "./hooks/useRankingQueries";
export { formatStanding } from "./lib/rankingLabels";
