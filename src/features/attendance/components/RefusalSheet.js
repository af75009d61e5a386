import { useNavigation } from "@react-navigation/native";

import { MessageSheet } from "../../../components";
import { LocationError, LocationErrorSheet } from "../../location";
import { useCurrentUser } from "../../session";
import { formatDistance, formatOfficeName } from "../lib/attendanceLabels";

// A refusal without a `title` uses the error's message. A retry cannot change one with `isFinal`.
const REFUSALS = {
  low_accuracy: {
    icon: "partly-sunny",
    message: "Your phone can't place you within 100 m here. Step outside or near a window.",
  },
  mocked_location: {
    icon: "warning",
    tone: "danger",
    title: "Turn off mock location",
    message: "Another app is setting your phone's location. Turn it off and try again.",
  },
  offline: {
    icon: "cloud-offline",
    tone: "neutral",
    message: "Attendance uses the server's time, so it can't be saved for later.",
  },
  no_office: {
    icon: "business",
    tone: "accent",
    title: "You don't have an office yet",
    message: "Ask your admin to add you to one. Then you can check in there.",
    isFinal: true,
  },
  already_checked_in: {
    icon: "checkmark-circle",
    tone: "success",
    message: "There's one check-in a day, and yours is recorded.",
    isFinal: true,
  },
  not_checked_in: { icon: "time", message: "There's no open work day to close.", isFinal: true },
};

function describeRefusal({ code, context }) {
  if (code !== "outside_radius") {
    return (
      REFUSALS[code] ?? { icon: "alert-circle", tone: "danger", message: "Try again in a moment." }
    );
  }
  return {
    icon: "navigate",
    title: `You're ${formatDistance(context.distanceM)} from the office`,
    message: `Check-in works within ${formatDistance(context.radiusM)} of the ${formatOfficeName(context.officeName)}. Move closer and try again.`,
  };
}

function ChooseOfficeSheet({ userId, onClose }) {
  const navigation = useNavigation();

  function openUserForm() {
    onClose();
    navigation.navigate("UserForm", { userId });
  }

  return (
    <MessageSheet
      {...REFUSALS.no_office}
      message="Choose the office where you work. Then you can check in there."
      action={{ label: "Choose my office", onPress: openUserForm }}
      onClose={onClose}
    />
  );
}

/** Explains the error of `write`, which comes from usePositionWrite. */
export function RefusalSheet({ write }) {
  const user = useCurrentUser();
  const { error, startWrite, clearError } = write;
  if (!error) return null;
  if (error instanceof LocationError) {
    return <LocationErrorSheet error={error} onRetry={startWrite} onClose={clearError} />;
  }
  if (error.code === "no_office" && user.role === "admin") {
    return <ChooseOfficeSheet userId={user.id} onClose={clearError} />;
  }
  const { isFinal, ...sheetProps } = describeRefusal(error);
  return (
    <MessageSheet
      title={error.message}
      {...sheetProps}
      action={!isFinal && { label: "Try again", onPress: startWrite }}
      cancelLabel={isFinal ? "OK" : "Not now"}
      onClose={clearError}
    />
  );
}
