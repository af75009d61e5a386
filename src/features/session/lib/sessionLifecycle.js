import { createCredentials } from "../../../api/credentials";
import { getCredentials, setCredentials } from "../../../api/httpClient";
import {
  companySelected,
  sessionEnded,
  sessionRestored,
  userLoaded,
} from "../../../redux/sessionSlice";
import { postLogout } from "../api/sessionApi";

const COMPANY_KEY = "company";
const USER_KEY = "user";
const REFRESH_TOKEN_KEY = "refreshToken";

function endSession(message) {
  return async (dispatch, getState, { services, queryClient }) => {
    setCredentials(null);
    dispatch(sessionEnded(message));
    queryClient.clear();
    await services.secureStorage.removeItem(REFRESH_TOKEN_KEY);
    await services.secureStorage.removeItem(USER_KEY);
  };
}

function activateTokens(tokens) {
  return (dispatch, getState, { services }) => {
    const credentials = createCredentials({
      ...tokens,
      async onRotate(refreshToken) {
        if (getCredentials() !== credentials) return;
        await services.secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
      },
      onRevoke(error) {
        if (getCredentials() === credentials) dispatch(endSession(error.message));
      },
    });
    setCredentials(credentials);
  };
}

export function restoreSession() {
  return async (dispatch, getState, { services }) => {
    const company = JSON.parse(await services.secureStorage.getItem(COMPANY_KEY));
    const refreshToken = await services.secureStorage.getItem(REFRESH_TOKEN_KEY);
    const user = refreshToken && JSON.parse(await services.secureStorage.getItem(USER_KEY));
    if (user) dispatch(activateTokens({ refreshToken }));
    dispatch(sessionRestored({ company, user }));
  };
}

/** `company` is { code, name }. */
export function selectCompany(company) {
  return async (dispatch, getState, { services }) => {
    await services.secureStorage.setItem(COMPANY_KEY, JSON.stringify(company));
    dispatch(companySelected(company));
  };
}

/** Takes the response of /auth/login. */
export function startSession({ accessToken, refreshToken, user }) {
  return async (dispatch, getState, { services }) => {
    await dispatch(selectCompany({ code: user.company.code, name: user.company.name }));
    await services.secureStorage.setItem(USER_KEY, JSON.stringify(user));
    await services.secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
    dispatch(activateTokens({ accessToken, refreshToken }));
    dispatch(userLoaded(user));
  };
}

export function updateCurrentUser(user) {
  return async (dispatch, getState, { services, queryClient }) => {
    const previousUser = getState().session.user;
    if (previousUser?.id !== user.id) return;
    if (previousUser.role !== user.role) queryClient.clear();
    dispatch(userLoaded(user));
    await services.secureStorage.setItem(USER_KEY, JSON.stringify(user));
  };
}

export function signOut() {
  return async (dispatch) => {
    const refreshToken = getCredentials().getRefreshToken();
    await dispatch(endSession(null));
    // Sign-out must work offline. The erased token then expires on the server.
    await postLogout({ refreshToken }).catch(() => {});
  };
}
