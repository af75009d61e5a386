import { shallowEqual, useSelector } from "react-redux";

import { selectQueuedWrites } from "../../../redux/writeQueueSlice";

/** Returns the queued writes that match `predicate`. A change to any other write causes no render. */
export function useQueuedWrites(predicate) {
  return useSelector((state) => selectQueuedWrites(state).filter(predicate), shallowEqual);
}
