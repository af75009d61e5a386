import { useActivityQuery } from "../../periods";
import { fetchHome } from "../api/homeApi";

// Home also changes without a write, when an interview starts or a new day begins.
const REFETCH_INTERVAL_MS = 60_000;

export function useHome() {
  return useActivityQuery({
    queryKey: ["home"],
    queryFn: fetchHome,
    refetchInterval: REFETCH_INTERVAL_MS,
    extraTopics: ["candidates", "requirements", "notifications", "attendance", "leave"],
  });
}
