import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";

import { unlockSkipped } from "../../../redux/sessionSlice";
import { attemptUnlock, MAX_FAILURE_COUNT } from "../lib/biometricActions";

/**
 * Prompts on mount and on each retryUnlock(). A dismissed prompt counts as a failure, because iOS
 * reports an unrecognised face as a cancellation.
 */
export function useBiometricUnlock(methodTitle) {
  const dispatch = useDispatch();
  const [attemptCount, setAttemptCount] = useState(1);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    const isLastAttempt = attemptCount === MAX_FAILURE_COUNT;
    dispatch(attemptUnlock({ methodTitle, isLastAttempt })).then((isStillLocked) => {
      if (isStillLocked) setFailureCount(attemptCount);
    });
  }, [attemptCount, dispatch, methodTitle]);

  return {
    isPrompting: attemptCount > failureCount,
    hasFailed: failureCount > 0,
    remainingAttemptCount: MAX_FAILURE_COUNT - failureCount,
    retryUnlock: () => setAttemptCount(failureCount + 1),
    skipUnlock: () => dispatch(unlockSkipped()),
  };
}
