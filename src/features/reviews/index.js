export { PendingCountBadge } from "./components/PendingCountBadge";
export { RequestList } from "./components/RequestList";
export { usePendingCount } from "./hooks/useRequestQueries";
export { useRequestSelection } from "./hooks/useRequestSelection";
export { useCreateRequest } from "./hooks/useRequestWrites";
