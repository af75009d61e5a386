import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useServices } from "../../../services";

// `title` starts a sentence, and `label` is used inside one.
const METHODS = {
  faceId: { title: "Face ID", label: "Face ID", icon: "scan" },
  touchId: { title: "Touch ID", label: "Touch ID", icon: "finger-print" },
  fingerprint: { title: "Fingerprint unlock", label: "fingerprint", icon: "finger-print" },
  face: { title: "Face unlock", label: "face recognition", icon: "scan" },
  other: { title: "Biometric unlock", label: "biometrics", icon: "finger-print" },
};
const NO_SUPPORT = { method: "other", isAvailable: false };

/** Returns the device's { method, isAvailable, title, label, icon }, or null while loading. */
export function useBiometricSupport() {
  const { biometrics } = useServices();
  const [support, setSupport] = useState(null);
  useEffect(() => {
    const loadSupport = () =>
      biometrics.getSupport().then(setSupport, () => setSupport(NO_SUPPORT));
    loadSupport();
    // The user may return from enrolling in Settings.
    return focusManager.subscribe(loadSupport);
  }, [biometrics]);
  return support && { ...support, ...METHODS[support.method] };
}
