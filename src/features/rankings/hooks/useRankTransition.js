import { useLayoutEffect, useRef } from "react";
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const DURATION_MS = 450;

/** Returns the props of an Animated.View that slides a row from its former rank to `rank`. */
export function useRankTransition({ userId, rank }) {
  const isMotionReduced = useReducedMotion();
  const previousRowRef = useRef({ userId, rank });
  const heightRef = useRef(0);
  const offset = useSharedValue(0);

  useLayoutEffect(() => {
    const previousRow = previousRowRef.current;
    previousRowRef.current = { userId, rank };
    // A different userId means that the list recycled the view, not that a rank changed.
    if (isMotionReduced || previousRow.userId !== userId || previousRow.rank === rank) {
      offset.set(0);
      return;
    }
    const distance = (previousRow.rank - rank) * heightRef.current;
    offset.set(
      withSequence(withTiming(distance, { duration: 0 }), withTiming(0, { duration: DURATION_MS })),
    );
  }, [isMotionReduced, offset, rank, userId]);

  return {
    style: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })),
    onLayout(event) {
      heightRef.current = event.nativeEvent.layout.height;
    },
  };
}
