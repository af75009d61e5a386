import { useDispatch } from "react-redux";

import { useConfirmation } from "../../../components";
import { signOut } from "../lib/sessionLifecycle";

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut() {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  return async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      icon: "log-out",
      title: "Sign out?",
      message: "Your company's data will be removed from this phone.",
      confirmLabel: "Sign out",
    });
    if (isConfirmed) await dispatch(signOut());
  };
}
