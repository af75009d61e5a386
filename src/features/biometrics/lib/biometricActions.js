import { biometricUnlockChanged, sessionEnded } from "../../../redux/sessionSlice";
import { endSession, openSession } from "../../session";

export const MAX_FAILURE_COUNT = 3;

function getDeclinedItemName(state) {
  return `biometricsDeclined/${state.session.user.id}`;
}

export function loadIsOfferDeclined() {
  return async (dispatch, getState, { storage }) =>
    Boolean(await storage.getItem(getDeclinedItemName(getState())));
}

export function declineOffer() {
  return (dispatch, getState, { storage }) =>
    storage.setItem(getDeclinedItemName(getState()), true);
}

/** Rejects when the prompt does not succeed. */
export function enableBiometricUnlock() {
  return async (dispatch, getState, { services, storage, tokenStorage }) => {
    const key = await services.crypto.createKey();
    await services.biometrics.storeKey(key, "Confirm it's you");
    await storage.removeItem(getDeclinedItemName(getState()));
    await tokenStorage.setBiometricKey(key);
    dispatch(biometricUnlockChanged(true));
  };
}

export function disableBiometricUnlock() {
  return async (dispatch, getState, { services, tokenStorage }) => {
    await dispatch(declineOffer());
    await tokenStorage.setBiometricKey(null);
    dispatch(biometricUnlockChanged(false));
    await services.biometrics.deleteKey();
  };
}

/** Shows Sign In. The locked session stays stored until a sign-in replaces it. */
function fallBackToPassword(message) {
  return sessionEnded(message);
}

/** Shows one prompt. Resolves to true when the session is still locked and awaits another attempt. */
export function attemptUnlock({ methodTitle, isLastAttempt }) {
  return async (dispatch, getState, { services, tokenStorage }) => {
    const user = getState().session.lockedUser;
    const { key, failure } = await services.biometrics.readKey("Unlock Benchline");
    if (getState().session.lockedUser !== user) return false;
    if (failure === "mismatch" && !isLastAttempt) return true;

    const refreshToken = key && (await tokenStorage.loadToken(key));
    const formatMessage = (problem) => `${methodTitle} ${problem}. Sign in with your password.`;
    if (refreshToken) {
      await dispatch(openSession({ refreshToken }, { user, isBiometricUnlockEnabled: true })).catch(
        (error) => dispatch(fallBackToPassword(error.message)),
      );
    } else if (failure === "mismatch") {
      dispatch(fallBackToPassword(formatMessage("didn't recognise you")));
    } else if (failure === "lockout") {
      dispatch(fallBackToPassword(formatMessage("isn't available right now")));
    } else {
      const message = formatMessage("has changed on this phone");
      await dispatch(endSession({ message, keepsQueue: true }));
    }
    return false;
  };
}
