import { Platform } from "react-native";

import { MessageSheet } from "../../../components";
import { useServices } from "../../../services";

function describeLocationError(code, location) {
  return {
    services_off: {
      title: "Location is turned off",
      message:
        Platform.OS === "ios"
          ? "Turn on Location Services in Settings, under Privacy & Security, then try again."
          : "Turn on Location in Settings, then try again.",
      openSettings: location.openLocationSettings,
    },
    permission_denied: {
      title: "Allow location access",
      message:
        "Attendance is tied to the office, so Benchline needs your location. It's read only when you tap, never in the background.",
      openSettings: location.openAppSettings,
    },
    permission_approximate: {
      title: "Turn on precise location",
      message:
        "An approximate location can't show that you're at the office. Allow precise location for Benchline in Settings.",
      openSettings: location.openAppSettings,
    },
    position_unavailable: {
      title: "Couldn't find your location",
      message: "Turn on Wi-Fi, or move near a window, and try again.",
    },
  }[code];
}

/** Explains a LocationError, and offers Settings or a retry. */
export function LocationErrorSheet({ error, onRetry, onClose }) {
  const { location } = useServices();
  const { title, message, openSettings } = describeLocationError(error.code, location);

  function handleAction() {
    onClose();
    if (openSettings) openSettings();
    else onRetry();
  }

  return (
    <MessageSheet
      icon="location"
      title={title}
      message={message}
      action={{ label: openSettings ? "Open Settings" : "Try again", onPress: handleAction }}
      onClose={onClose}
    />
  );
}
