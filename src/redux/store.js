import { configureStore } from "@reduxjs/toolkit";

import { sessionReducer } from "./sessionSlice";

/** Thunks receive `dependencies` as their third argument. */
export function createStore(dependencies) {
  return configureStore({
    reducer: { session: sessionReducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies } }),
  });
}
