import { useState } from "react";
import { useDispatch } from "react-redux";

import { useToast } from "../../../components";
import { useSessionState } from "../../session";
import { disableBiometricUnlock, enableBiometricUnlock } from "../lib/biometricActions";
import { useBiometricSupport } from "./useBiometricSupport";

export function useBiometricSetting() {
  const dispatch = useDispatch();
  const toast = useToast();
  const support = useBiometricSupport();
  const { isBiometricUnlockEnabled } = useSessionState();
  const [isSaving, setIsSaving] = useState(false);

  async function setEnabled(isEnabled) {
    if (isSaving) return;
    const stateLabel = isEnabled ? "on" : "off";
    setIsSaving(true);
    try {
      await dispatch(isEnabled ? enableBiometricUnlock() : disableBiometricUnlock());
      toast.showSuccess(`${support.title} is ${stateLabel}`);
    } catch {
      toast.showError(`${support.title} wasn't turned ${stateLabel}. Try again.`);
    }
    setIsSaving(false);
  }

  return { support, isEnabled: isBiometricUnlockEnabled, isSaving, setEnabled };
}
