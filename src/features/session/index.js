export { useCurrentUser, useSessionState } from "./hooks/useCurrentUser";
export { useCurrentUserRefresh } from "./hooks/useCurrentUserRefresh";
export { useSignOut } from "./hooks/useSignOut";
export { restoreSession, selectCompany, startSession } from "./lib/sessionLifecycle";
