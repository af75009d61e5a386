import { createSlice } from "@reduxjs/toolkit";

const SIGNED_OUT_STATE = {
  user: null,
  // The stored user while the session awaits a biometric unlock.
  lockedUser: null,
  isBiometricUnlockEnabled: false,
  isPasswordSignIn: false,
  signOutMessage: null,
  signInEmail: "",
  // True while Sign In shows by the user's choice, and the locked session can still be unlocked.
  isUnlockSkipped: false,
};

function getKnownEmail({ user, lockedUser, signInEmail }) {
  return (user ?? lockedUser)?.email ?? signInEmail;
}

const sessionSlice = createSlice({
  name: "session",
  // `company` is the { code, name } that Sign In shows. It remains after sign-out.
  initialState: { isRestored: false, company: null, ...SIGNED_OUT_STATE },
  reducers: {
    sessionRestored: (state, { payload }) => ({ ...state, ...payload, isRestored: true }),
    companySelected: (state, { payload }) => ({ ...state, ...SIGNED_OUT_STATE, company: payload }),
    sessionOpened: (state, { payload }) => ({ ...state, ...SIGNED_OUT_STATE, ...payload }),
    userLoaded: (state, { payload }) => ({ ...state, user: payload }),
    biometricUnlockChanged: (state, { payload }) => ({
      ...state,
      isBiometricUnlockEnabled: payload,
    }),
    unlockSkipped: (state) => ({
      ...state,
      ...SIGNED_OUT_STATE,
      signInEmail: getKnownEmail(state),
      isUnlockSkipped: true,
    }),
    // `payload` is the reason of a forced sign-out, or null when the user signed out.
    sessionEnded: (state, { payload }) => ({
      ...state,
      ...SIGNED_OUT_STATE,
      signOutMessage: payload,
      signInEmail: payload ? getKnownEmail(state) : "",
    }),
  },
});

export const {
  biometricUnlockChanged,
  companySelected,
  sessionEnded,
  sessionOpened,
  sessionRestored,
  unlockSkipped,
  userLoaded,
} = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
