export { BiometricOffer } from "./components/BiometricOffer";
export { BiometricToggleRow } from "./components/BiometricToggleRow";
export { ResumeUnlockButton } from "./components/ResumeUnlockButton";
export { useBiometricSupport } from "./hooks/useBiometricSupport";
export { useBiometricUnlock } from "./hooks/useBiometricUnlock";
