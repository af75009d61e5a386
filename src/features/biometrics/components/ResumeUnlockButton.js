import { useDispatch } from "react-redux";

import { Button } from "../../../components";
import { restoreSession } from "../../session";
import { useBiometricSupport } from "../hooks/useBiometricSupport";

/** Returns from Sign In to Biometric Unlock, which also works offline. */
export function ResumeUnlockButton() {
  const dispatch = useDispatch();
  const support = useBiometricSupport();
  if (!support) return null;
  return (
    <Button
      label={`Use ${support.label} instead`}
      icon={support.icon}
      variant="tonal"
      onPress={() => dispatch(restoreSession())}
    />
  );
}
