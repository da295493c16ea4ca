import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Glow } from "../art/Glow";

const PULSE_DURATION_MS = 2400;
const MIN_OPACITY = 0.45;

/** A slow pulse behind the switch. Reanimated holds it still under reduced motion. */
export function SignalGlow() {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () =>
      opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
      <Glow radius={124} opacity={1} />
    </Animated.View>
  );
}
