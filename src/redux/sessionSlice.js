import { createSlice } from "@reduxjs/toolkit";

const SIGNED_OUT_STATE = {
  user: null,
  // The stored user while the session awaits a biometric unlock.
  lockedUser: null,
  isBiometricUnlockEnabled: false,
  isPasswordSignIn: false,
  signOutMessage: null,
};

const sessionSlice = createSlice({
  name: "session",
  // `company` is the { code, name } that Sign In shows. It remains after sign-out.
  initialState: { isRestored: false, company: null, ...SIGNED_OUT_STATE },
  reducers: {
    sessionRestored: (state, { payload }) => ({ ...state, ...payload, isRestored: true }),
    companySelected: (state, { payload }) => ({ ...state, company: payload, signOutMessage: null }),
    sessionOpened: (state, { payload }) => ({ ...state, ...SIGNED_OUT_STATE, ...payload }),
    userLoaded: (state, { payload }) => ({ ...state, user: payload }),
    biometricUnlockChanged: (state, { payload }) => ({
      ...state,
      isBiometricUnlockEnabled: payload,
    }),
    sessionEnded: (state, { payload }) => ({
      ...state,
      ...SIGNED_OUT_STATE,
      signOutMessage: payload,
    }),
  },
});

export const {
  biometricUnlockChanged,
  companySelected,
  sessionEnded,
  sessionOpened,
  sessionRestored,
  userLoaded,
} = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
