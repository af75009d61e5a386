export { BiometricOffer } from "./components/BiometricOffer";
export { BiometricToggleRow } from "./components/BiometricToggleRow";
export { useBiometricSupport } from "./hooks/useBiometricSupport";
export { useBiometricUnlock } from "./hooks/useBiometricUnlock";
