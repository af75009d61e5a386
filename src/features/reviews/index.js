export { PendingCountBadge } from "./components/PendingCountBadge";
export { RequestList } from "./components/RequestList";
export { usePendingCount } from "./hooks/useRequestQueries";
export { useCreateRequest } from "./hooks/useRequestWrites";
