import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { radius } from "@/theme/tokens";

const PULSE_DURATION_MS = 2400;
const MIN_OPACITY = 0.45;
const OVERLAY = { position: "absolute", pointerEvents: "none" } as const;

/** A slow pulse behind a disc of `size`. Reanimated holds it still under reduced motion. */
export function SignalGlow({ size }: { size: number }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () =>
      opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View style={[OVERLAY, pulseStyle]}>
      <View style={styles.glow(size)} />
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  glow: (size: number) => ({
    width: size,
    height: size,
    borderRadius: radius.round,
    boxShadow: `0 0 44px 8px ${theme.colors.accent}`,
  }),
}));
