import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

/**
 * The visibility state of a modal picker. iOS cannot reliably present a modal from a screen that
 * it is still pushing, so there `isInitiallyVisible` takes effect when the transition ends.
 */
export function usePickerVisibility(isInitiallyVisible) {
  const navigation = useNavigation();
  const [isDeferred, setIsDeferred] = useState(isInitiallyVisible && Platform.OS === "ios");
  const [isVisible, setIsVisible] = useState(isInitiallyVisible);

  useEffect(
    () => navigation.addListener("transitionEnd", () => setIsDeferred(false)),
    [navigation],
  );

  function updateVisibility(isNextVisible) {
    // A form that loads its record first can mount after the transition has ended.
    setIsDeferred(false);
    setIsVisible(isNextVisible);
  }

  return [isVisible && !isDeferred, updateVisibility];
}
