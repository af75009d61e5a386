import { createCredentials } from "../../../api/credentials";
import { getCredentials, setCredentials } from "../../../api/httpClient";
import {
  companySelected,
  sessionEnded,
  sessionOpened,
  sessionRestored,
  userLoaded,
} from "../../../redux/sessionSlice";
import { postLogout } from "../api/sessionApi";

const COMPANY_ITEM_NAME = "company";
const USER_ITEM_NAME = "user";

/** Erases the tokens and the cache. With `keepsQueue`, unsent writes await the user's return. */
export function endSession({ message, keepsQueue }) {
  return async (dispatch, getState, { services, storage, tokenStorage, offlineData }) => {
    setCredentials(null);
    dispatch(sessionEnded(message));
    const deleteCachedFiles = async () => services.files.deleteCachedFiles();
    // One failed removal must not prevent the others.
    await Promise.allSettled([
      tokenStorage.eraseToken(),
      storage.removeItem(USER_ITEM_NAME),
      offlineData.eraseData({ keepsQueue }),
      deleteCachedFiles(),
      services.pushGateway.unregister(),
    ]);
  };
}

function activateTokens(tokens) {
  return (dispatch, getState, { tokenStorage }) => {
    const credentials = createCredentials({
      ...tokens,
      async onRotate(refreshToken) {
        if (getCredentials() === credentials) await tokenStorage.saveToken(refreshToken);
      },
      onRevoke({ code, message }) {
        if (getCredentials() !== credentials) return;
        dispatch(endSession({ message, keepsQueue: code !== "user_deactivated" }));
      },
    });
    setCredentials(credentials);
  };
}

/** Loads the cache and the write queue of `sessionState.user`, and then shows their workspace. */
export function openSession(tokens, sessionState) {
  return async (dispatch, getState, { offlineData }) => {
    dispatch(activateTokens(tokens));
    await offlineData.openData(sessionState.user, dispatch);
    dispatch(sessionOpened(sessionState));
    offlineData.getQueue().startSending();
  };
}

/** Unreadable storage leads to Sign In, and erases nothing. */
export function restoreSession() {
  return async (dispatch, getState, { storage, tokenStorage }) => {
    const company = await storage.getItem(COMPANY_ITEM_NAME);
    // The iOS keychain survives a reinstall and this item does not, so a token without it is unused.
    const user = await storage.getItem(USER_ITEM_NAME);
    if (user && (await tokenStorage.isLocked())) {
      dispatch(sessionRestored({ company, lockedUser: user }));
      return;
    }
    const refreshToken = user && (await tokenStorage.loadToken());
    if (refreshToken) {
      await dispatch(openSession({ refreshToken }, { user })).catch((error) =>
        dispatch(sessionEnded(error.message)),
      );
    }
    dispatch(sessionRestored({ company }));
  };
}

/** `company` is { code, name }. */
export function selectCompany(company) {
  return async (dispatch, getState, { storage }) => {
    await storage.setItem(COMPANY_ITEM_NAME, company);
    dispatch(companySelected(company));
  };
}

/** Takes the response of /auth/login. */
export function startSession({ user, ...tokens }) {
  return async (dispatch, getState, { services, storage, tokenStorage }) => {
    // Erase first, so that an interrupted sign-in never pairs `user` with another user's token.
    await tokenStorage.eraseToken();
    // A session that awaited a biometric unlock is replaced without having ended.
    services.files.deleteCachedFiles();
    await dispatch(selectCompany({ code: user.company.code, name: user.company.name }));
    await storage.setItem(USER_ITEM_NAME, user);
    await tokenStorage.saveToken(tokens.refreshToken);
    await dispatch(openSession(tokens, { user, isPasswordSignIn: true }));
  };
}

export function updateCurrentUser(user) {
  return async (dispatch, getState, { services, storage, offlineData }) => {
    const previousUser = getState().session.user;
    if (previousUser?.id !== user.id) return;
    if (previousUser.role !== user.role) {
      offlineData.resetCache(user);
      services.files.deleteCachedFiles();
    }
    dispatch(userLoaded(user));
    await storage.setItem(USER_ITEM_NAME, user);
  };
}

export function signOut() {
  return async (dispatch) => {
    const refreshToken = getCredentials().getRefreshToken();
    await dispatch(endSession({ message: null, keepsQueue: false }));
    // Sign-out must work offline. The erased token then expires on the server.
    await postLogout({ refreshToken }).catch(() => {});
  };
}
