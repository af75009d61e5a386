import { useState } from "react";

import { useCurrentUser } from "../../session";

/** Holds the selected tab of a RequestList. `filters` are that tab's query parameters. */
export function useRequestSelection() {
  const user = useCurrentUser();
  const [tab, setTab] = useState(user.role === "admin" ? "pending" : "mine");
  const filters = { pending: { status: "pending" }, everyone: {}, mine: { userId: user.id } }[tab];
  return { tab, setTab, filters };
}
