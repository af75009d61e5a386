import * as Haptics from "expo-haptics";

const FEEDBACK_BY_KIND = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics = { playFeedback: (kind) => FEEDBACK_BY_KIND[kind]() };
