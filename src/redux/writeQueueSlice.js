import { createSlice } from "@reduxjs/toolkit";

import { sessionEnded } from "./sessionSlice";

// `retryReason` is the message of the transient failure that holds up the queue.
const initialState = { writes: [], retryReason: null };

const writeQueueSlice = createSlice({
  name: "writeQueue",
  initialState,
  reducers: { writeQueueChanged: (state, { payload }) => payload },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectQueuedWrites: (state) => state.writes,
    selectRetryReason: (state) => state.retryReason,
  },
});

export const { writeQueueChanged } = writeQueueSlice.actions;
export const { selectQueuedWrites, selectRetryReason } = writeQueueSlice.selectors;
export const writeQueueReducer = writeQueueSlice.reducer;
