export function createFakeBiometrics() {
  return {};
}
