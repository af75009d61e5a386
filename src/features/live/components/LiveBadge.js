import { useContext } from "react";

import { Badge } from "../../../components";
import { IsLiveContext } from "./LiveUpdatesProvider";

export function LiveBadge() {
  return useContext(IsLiveContext) ? <Badge icon="ellipse" tone="success" label="Live" /> : null;
}
