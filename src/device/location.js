import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

/** An approximate permission is `granted` too. */
function getPermissionLevel({ granted, ios, android }) {
  if (!granted) return "denied";
  const isApproximate = ios?.accuracy === "reduced" || android?.accuracy === "coarse";
  return isApproximate ? "approximate" : "precise";
}

export const location = {
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  /** Resolves to "precise", "approximate" or "denied". */
  async requestPermission() {
    // On Android, expo-location calls Activity.requestPermissions even for a granted permission.
    const currentLevel = getPermissionLevel(await Location.getForegroundPermissionsAsync());
    if (currentLevel === "precise") return currentLevel;
    return getPermissionLevel(await Location.requestForegroundPermissionsAsync());
  },

  /** Requests a new position, without a timeout. Only Android reports `mocked`. */
  async getPosition() {
    // The default accuracy, Balanced, aims at 100 m, which is the server's limit.
    const { coords, mocked } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Otherwise Android rejects the request, even with GPS on, when network location is declined.
      mayShowUserSettingsDialog: false,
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
