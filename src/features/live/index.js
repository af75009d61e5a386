export { LiveBadge } from "./components/LiveBadge";
export { LiveUpdatesProvider } from "./components/LiveUpdatesProvider";
