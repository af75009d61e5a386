import { act, screen } from "@testing-library/react-native";
import { supportedAuthenticationTypesAsync } from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

import { createTestApp, pressControl } from "../../../dev/testing/testApp";
import { biometrics } from "../../device/biometrics";

jest.mock("expo-local-authentication", () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
  canUseBiometricAuthentication: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

// The messages are those of expo-secure-store's native modules.
const PHONE = Platform.select({
  ios: {
    types: [2],
    label: "Face ID",
    mismatchMessage: "User canceled the operation.",
    lockoutMessage: "Authentication failed. Provided passphrase/PIN is incorrect",
    isUsableInLockout: false,
  },
  android: {
    types: [1, 2],
    label: "fingerprint",
    mismatchMessage: "User canceled the authentication. Cancel",
    lockoutMessage: "Lockout. Too many attempts.",
    isUsableInLockout: true,
  },
});

beforeEach(() => {
  let storedKey = null;
  supportedAuthenticationTypesAsync.mockResolvedValue(PHONE.types);
  SecureStore.canUseBiometricAuthentication.mockReturnValue(true);
  SecureStore.getItemAsync.mockImplementation(async () => storedKey);
  SecureStore.deleteItemAsync.mockImplementation(async () => (storedKey = null));
  SecureStore.setItemAsync.mockImplementation(async (name, key, options) => {
    if (options.requireAuthentication) storedKey = key;
  });
});

async function signIn() {
  const app = createTestApp();
  app.services.biometrics = biometrics;
  await app.signIn();
  return app;
}

async function enableBiometricsAndQuit() {
  const app = await signIn();
  await pressControl(`Use ${PHONE.label} next time`);
  await act(async () => screen.unmount());
  SecureStore.getItemAsync.mockClear();
  return app;
}

describe("Biometric Unlock", () => {
  it("unlocks offline with one prompt, after the refresh token has rotated", async () => {
    const app = await enableBiometricsAndQuit();
    await app.render();
    await screen.findByLabelText("Open menu");
    expect(app.api.listRequests("POST /auth/refresh")).toHaveLength(1);
    await app.setOnline(false);
    screen.unmount();
    SecureStore.getItemAsync.mockClear();

    await app.render();

    expect(await screen.findByLabelText("Open menu")).toBeOnTheScreen();
    expect(SecureStore.getItemAsync).toHaveBeenCalledTimes(1);
  });

  it("falls back to the password after three failures", async () => {
    const app = await enableBiometricsAndQuit();
    SecureStore.getItemAsync.mockRejectedValue(new Error(PHONE.mismatchMessage));
    await app.render();

    await pressControl(`Unlock with ${PHONE.label}`);
    await pressControl(`Unlock with ${PHONE.label}`);

    expect(await screen.findByLabelText("Company email")).toHaveDisplayValue("maya@alder.example");
    expect(SecureStore.getItemAsync).toHaveBeenCalledTimes(3);
  });

  it("returns from Sign In to the prompt while offline", async () => {
    const app = await enableBiometricsAndQuit();
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error(PHONE.mismatchMessage));
    await app.setOnline(false);
    await app.render();
    await pressControl("Use password instead");

    await pressControl(`Use ${PHONE.label} instead`);

    expect(await screen.findByLabelText("Open menu")).toBeOnTheScreen();
  });

  it("falls back to the password at once in a lockout", async () => {
    const app = await enableBiometricsAndQuit();
    SecureStore.getItemAsync.mockRejectedValue(new Error(PHONE.lockoutMessage));
    SecureStore.canUseBiometricAuthentication.mockReturnValue(PHONE.isUsableInLockout);

    await app.render();

    expect(await screen.findByText(/isn't available right now/)).toBeOnTheScreen();
  });

  it("erases the refresh token after the enrolment has changed", async () => {
    const app = await enableBiometricsAndQuit();
    SecureStore.getItemAsync.mockResolvedValue(null);

    await app.render();

    expect(await screen.findByText(/has changed on this phone/)).toBeOnTheScreen();
    expect(app.storedItems["secure/refreshToken"]).toBeUndefined();
  });

  it("cannot read the refresh token without the biometric key", async () => {
    const app = await enableBiometricsAndQuit();
    const item = JSON.parse(app.storedItems["secure/refreshToken"]);
    app.storedItems["secure/refreshToken"] = JSON.stringify({ ...item, isBiometric: false });

    await app.render();

    expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
  });

  it("is not offered again after the user has declined", async () => {
    const app = await signIn();
    await pressControl("Not now");
    screen.unmount();
    delete app.storedItems["secure/refreshToken"];
    await app.render();

    await app.submitSignIn("bench_sales");

    expect(await screen.findByLabelText("Open menu")).toBeOnTheScreen();
    expect(screen.queryByText(`Use ${PHONE.label} next time`)).not.toBeOnTheScreen();
  });
});
