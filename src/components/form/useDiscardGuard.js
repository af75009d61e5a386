import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useConfirmation } from "../overlays/ConfirmationProvider";

/**
 * Asks before the screen closes while `hasChanges`. Returns runUnguarded(task), which lets `task`
 * close the screen without the question.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSuspendedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canClose =
      isSuspendedRef.current ||
      (await requestConfirmation({
        icon: "document-text",
        title: "Discard your changes?",
        message: "What you entered here hasn't been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return async function runUnguarded(task) {
    isSuspendedRef.current = true;
    try {
      await task();
    } finally {
      isSuspendedRef.current = false;
    }
  };
}
