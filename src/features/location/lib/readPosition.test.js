import * as Location from "expo-location";

import { location } from "../../../device/location";
import { readPosition } from "./readPosition";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(() => jest.useRealTimers());

describe("readPosition through the native adapter", () => {
  it("returns the coordinates, the accuracy and the mocked flag", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 32.9, longitude: -96.95, accuracy: 12 },
      mocked: true,
    });

    expect(await readPosition(location)).toEqual({
      lat: 32.9,
      lng: -96.95,
      accuracyM: 12,
      mocked: true,
    });
  });

  it.each([
    ["permission_denied", { granted: false }],
    ["permission_approximate", { granted: true, ios: { accuracy: "reduced" } }],
    ["permission_approximate", { granted: true, android: { accuracy: "coarse" } }],
  ])("throws %s for the permission %j", async (code, permission) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

    await expect(readPosition(location)).rejects.toMatchObject({ code });
  });

  it("does not request a permission that is already precise", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await location.requestPermission()).toBe("precise");
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it("reports services that are off before a denied permission", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(readPosition(location)).rejects.toMatchObject({ code: "services_off" });
  });

  it("times out after 15 seconds without a position", async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const errorCodes = [];
    readPosition(location).catch((error) => errorCodes.push(error.code));

    await jest.advanceTimersByTimeAsync(14_999);
    expect(errorCodes).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(errorCodes).toEqual(["position_unavailable"]);
  });
});
