export { ColleagueField } from "./components/ColleagueField";
export { useColleague, useColleagueOptions, useColleagues } from "./hooks/useColleagues";
