import { useQuery } from "@tanstack/react-query";

import { ACTIVITY_TOPICS } from "../../periods";
import { fetchHome } from "../api/homeApi";

const TOPICS = [
  ...ACTIVITY_TOPICS,
  "candidates",
  "requirements",
  "notifications",
  "attendance",
  "leave",
];
// Home also changes without a write, when an interview starts or a new day begins.
const REFETCH_INTERVAL_MS = 60_000;

export function useHome() {
  return useQuery({
    queryKey: ["home"],
    queryFn: fetchHome,
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { topics: TOPICS },
  });
}
