const FAILURE_BY_OPTION = {
  "Not enrolled": "mismatch",
  Recognised: null,
  "Not recognised": "mismatch",
  "Locked out": "lockout",
  "Enrolment changed": "invalidated",
};

export function createFakeBiometrics(controls, storage) {
  controls.defineSwitch("biometrics", "Face ID", Object.keys(FAILURE_BY_OPTION));
  const getFailure = () => FAILURE_BY_OPTION[controls.getValue("biometrics")];
  return {
    getSupport: async () => ({
      method: "faceId",
      isAvailable: controls.getValue("biometrics") !== "Not enrolled",
    }),
    async storeKey(key) {
      if (getFailure()) throw new Error(`The biometric prompt failed: ${getFailure()}`);
      await storage.setItem("key", key);
    },
    readKey: async () =>
      getFailure() ? { failure: getFailure() } : { key: await storage.getItem("key") },
    deleteKey: () => storage.removeItem("key"),
  };
}
