export { useCurrentUser, useSessionState } from "./hooks/useCurrentUser";
export { useCurrentUserRefresh } from "./hooks/useCurrentUserRefresh";
export { useSignOut } from "./hooks/useSignOut";
export {
  endSession,
  openSession,
  restoreSession,
  selectCompany,
  startSession,
} from "./lib/sessionLifecycle";
export { createTokenStorage } from "./lib/tokenStorage";
