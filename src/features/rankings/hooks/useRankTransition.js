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
export function useRankTransition(rank) {
  const isMotionReduced = useReducedMotion();
  const previousRankRef = useRef(rank);
  const heightRef = useRef(0);
  const offset = useSharedValue(0);

  useLayoutEffect(() => {
    const distance = (previousRankRef.current - rank) * heightRef.current;
    previousRankRef.current = rank;
    if (isMotionReduced || distance === 0) return;
    offset.set(
      withSequence(withTiming(distance, { duration: 0 }), withTiming(0, { duration: DURATION_MS })),
    );
  }, [isMotionReduced, offset, rank]);

  return {
    style: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })),
    onLayout(event) {
      heightRef.current = event.nativeEvent.layout.height;
    },
  };
}
