export { HomeSkeleton } from "./components/HomeSkeleton";
export { NeedsAttentionSection } from "./components/NeedsAttentionSection";
export { Shortcuts } from "./components/Shortcuts";
export { TeamTodayCard } from "./components/TeamTodayCard";
export { WeekCard } from "./components/WeekCard";
export { useHome } from "./hooks/useHome";
export { useHomeHeader } from "./hooks/useHomeHeader";
