export { ActivityTotals } from "./components/ActivityTotals";
export { PeriodPicker } from "./components/PeriodPicker";
export { useActivityQuery } from "./hooks/useActivityQuery";
export { usePeriodSelection } from "./hooks/usePeriodSelection";
export { ACTIVITY_KINDS, ACTIVITY_TOPICS, findActivityKind } from "./lib/activityKinds";
export { formatPeriod } from "./lib/periods";
