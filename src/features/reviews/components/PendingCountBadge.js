import { useDrawerStatus } from "@react-navigation/drawer";

import { Badge } from "../../../components";
import { useCurrentUser } from "../../session";
import { usePendingCount } from "../hooks/useRequestQueries";

/** For a drawer item: the number of requests that wait for an admin. */
export function PendingCountBadge({ resource }) {
  const isAdmin = useCurrentUser().role === "admin";
  const isDrawerOpen = useDrawerStatus() === "open";
  const count = usePendingCount(resource, { enabled: isAdmin && isDrawerOpen });
  return isAdmin && count > 0 ? <Badge tone="primary" label={String(count)} /> : null;
}
