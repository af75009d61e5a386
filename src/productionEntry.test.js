import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";

import { createTestApp, fillField, pressControl } from "../dev/testing/testApp";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
  isRunningInExpoGo: () => false,
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => "NativeDateTimePicker");
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
  jest.requireActual("expo-crypto/build/aes/ExpoCryptoAES.web"),
);
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setBadgeCountAsync: async () => true,
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false }),
  getLastNotificationResponse: () => null,
}));

it("signs in from index.js through the native adapters", async () => {
  const app = createTestApp();
  process.env.EXPO_PUBLIC_API_URL = app.services.apiUrl;
  require("../index");
  // Jest has no network, so only the two transports are replaced.
  const { httpAdapter, fetchStream } = app.services;
  Object.assign(require("./device").nativeServices, { httpAdapter, fetchStream });
  const [[RootComponent]] = registerRootComponent.mock.calls;
  render(<RootComponent />);

  await fillField("Company code", app.api.users.admin.company.code);
  await pressControl("Continue");
  await app.submitSignIn("bench_sales");

  expect(await screen.findByText("Submissions this week")).toBeOnTheScreen();
});
