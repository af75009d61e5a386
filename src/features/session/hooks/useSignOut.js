import { useDispatch, useSelector } from "react-redux";

import { useConfirmation } from "../../../components";
import { formatCount } from "../../../helpers/format";
import { selectQueuedWrites } from "../../../redux/writeQueueSlice";
import { signOut } from "../lib/sessionLifecycle";

function describeSignOut(writeCount) {
  if (writeCount === 0) {
    return {
      icon: "log-out",
      title: "Sign out?",
      message: "Your company's data will be removed from this phone.",
      confirmLabel: "Sign out",
    };
  }
  return {
    icon: "cloud-offline",
    title: `${formatCount(writeCount, "change hasn't", "changes haven't")} synced`,
    message: "Signing out erases work that is only on this phone. Stay signed in to keep it.",
    confirmLabel: "Erase and sign out",
    cancelLabel: "Stay signed in",
    isDestructive: true,
  };
}

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut() {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const writeCount = useSelector((state) => selectQueuedWrites(state).length);
  return async function confirmSignOut() {
    if (await requestConfirmation(describeSignOut(writeCount))) await dispatch(signOut());
  };
}
