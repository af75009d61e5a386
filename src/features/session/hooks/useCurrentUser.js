import { useSelector } from "react-redux";

export function useSessionState() {
  return useSelector((state) => state.session);
}

/** @returns {import("../../../api/schema").components["schemas"]["CurrentUser"]} */
export function useCurrentUser() {
  return useSelector((state) => state.session.user);
}
