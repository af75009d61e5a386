import { createSlice } from "@reduxjs/toolkit";

const sessionSlice = createSlice({
  name: "session",
  // `company` is the { code, name } that Sign In shows. It remains after sign-out.
  initialState: { isRestored: false, company: null, user: null, signOutMessage: null },
  reducers: {
    sessionRestored: (state, { payload }) => ({ ...state, ...payload, isRestored: true }),
    companySelected: (state, { payload }) => ({ ...state, company: payload, signOutMessage: null }),
    userLoaded: (state, { payload }) => ({ ...state, user: payload, signOutMessage: null }),
    sessionEnded: (state, { payload }) => ({ ...state, user: null, signOutMessage: payload }),
  },
});

export const { sessionRestored, companySelected, userLoaded, sessionEnded } = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
