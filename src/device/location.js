import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

export const location = {
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  /** Resolves to "precise", "approximate" or "denied". An approximate permission is `granted`. */
  async requestPermission() {
    const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return "denied";
    const isApproximate = ios?.accuracy === "reduced" || android?.accuracy === "coarse";
    return isApproximate ? "approximate" : "precise";
  },

  /** Requests a new position, without a timeout. Only Android reports `mocked`. */
  async getPosition() {
    // The default accuracy, Balanced, aims at 100 m, which is the server's limit.
    const { coords, mocked } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
    });
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      mocked: Boolean(mocked),
    };
  },

  openAppSettings: () => Linking.openSettings(),

  // iOS has no public link to the Location Services switch.
  openLocationSettings: () =>
    Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),
};
