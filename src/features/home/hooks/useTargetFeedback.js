import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { useServices } from "../../../services";

const SCREEN_TRANSITION_MS = 300;

/**
 * Plays a haptic and a scale animation when `isReached` turns true, once the screen has focus.
 * Returns the animated style. Reanimated skips the animation under reduced motion.
 */
export function useTargetFeedback(isReached) {
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const wasReachedRef = useRef(isReached);
  const scale = useSharedValue(1);

  useEffect(() => {
    if (!isFocused) return;
    if (isReached && !wasReachedRef.current) {
      haptics.playFeedback("success");
      AccessibilityInfo.announceForAccessibility("Weekly target reached");
      scale.set(withDelay(SCREEN_TRANSITION_MS, withSequence(withTiming(1.05), withSpring(1))));
    }
    wasReachedRef.current = isReached;
  }, [haptics, isFocused, isReached, scale]);

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
