import { configureStore } from "@reduxjs/toolkit";

import { sessionReducer } from "./sessionSlice";
import { writeQueueReducer } from "./writeQueueSlice";

/** Thunks receive `dependencies` as their third argument. */
export function createStore(dependencies) {
  return configureStore({
    reducer: { session: sessionReducer, writeQueue: writeQueueReducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks would traverse the whole write queue on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
