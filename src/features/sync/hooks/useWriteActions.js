import { useDispatch, useStore } from "react-redux";

import { useConfirmation, useToast } from "../../../components";
import { formatCount } from "../../../helpers/format";
import { selectQueuedWrites } from "../../../redux/writeQueueSlice";
import { listDependentWrites } from "../lib/queuedWrites";
import { discardWrite, retryWrite } from "../lib/writeActions";

function describeDiscard(write, dependentCount) {
  const dependents = formatCount(dependentCount, "change that needs", "changes that need");
  const suffix = dependentCount > 0 ? `, with ${dependents} it` : "";
  const message = `Your change to “${write.title}” will be removed from this phone${suffix}.`;
  return write.refusal
    ? message
    : `${message} If it has already reached the server, it stays there.`;
}

export function useWriteActions(write) {
  const dispatch = useDispatch();
  const store = useStore();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const showError = (error) => toast.showError(error.message);
  return {
    applyAgain: () => dispatch(retryWrite(write)).catch(showError),
    async confirmDiscard() {
      const dependentWrites = listDependentWrites(selectQueuedWrites(store.getState()), write);
      const isConfirmed = await requestConfirmation({
        icon: "trash",
        title: "Discard this change?",
        message: describeDiscard(write, dependentWrites.length),
        confirmLabel: "Discard change",
        cancelLabel: "Keep it",
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const writes = selectQueuedWrites(store.getState());
      if (writes.some(({ sequence }) => sequence === write.sequence)) {
        await dispatch(discardWrite(write)).catch(showError);
      } else {
        toast.showError("That change has already synced");
      }
    },
  };
}
