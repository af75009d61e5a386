import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radius, spacing, useTheme } from "../../assets/theme";
import { Card } from "../layout/Card";
import { Column, Row } from "../layout/Stack";

/** Pulses its children, which are SkeletonBlocks in the shape of the content. */
export function Skeleton({ children }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = "100%", height = 13, borderRadius = radius.tag }) {
  const { colors } = useTheme();
  return <Row style={{ width, height, borderRadius, backgroundColor: colors.surfaceVariant }} />;
}

export function SkeletonRow() {
  return (
    <Row>
      <SkeletonBlock width={42} height={42} borderRadius={radius.input} />
      <Column gap="sm" isFlexible>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="38%" />
      </Column>
    </Row>
  );
}

export function CardListSkeleton({ cardCount = 4 }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonRow />
          <SkeletonBlock width="70%" height={20} />
          <SkeletonBlock width="90%" />
        </Card>
      ))}
    </Skeleton>
  );
}
