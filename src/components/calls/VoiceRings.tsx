import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { useVoiceLevelStore } from "@/stores/call.store";
import { artColors } from "@/theme/tokens";

import { Avatar } from "../ui/Avatar";

const LOUD_SPEECH_LEVEL = 0.15;
const AVATAR_SCALE = 0.54;

interface RingProps {
  size: number;
  maxGrowth: number;
  intensity: SharedValue<number>;
}

function Ring({ size, maxGrowth, intensity }: RingProps) {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + maxGrowth * intensity.get() }],
  }));
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return <Animated.View style={[styles.ring, shape, scaleStyle]} />;
}

interface VoiceRingsProps {
  alias: string;
  size: number;
  isRinging: boolean;
}

/** The avatar, in rings that pulse while the call rings and then follow the other side's voice. */
export function VoiceRings({ alias, size, isRinging }: VoiceRingsProps) {
  const intensity = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    intensity.set(0);
    if (isRinging) {
      intensity.set(withRepeat(withTiming(1, { duration: 1000 }), -1, true));
      return;
    }
    return useVoiceLevelStore.subscribe(({ level }) => {
      const peak = withTiming(Math.min(1, level / LOUD_SPEECH_LEVEL), { duration: 80 });
      intensity.set(withSequence(peak, withTiming(0, { duration: 400 })));
    });
  }, [intensity, isMotionReduced, isRinging]);

  return (
    <View style={[styles.frame, { width: size, height: size }]} aria-hidden>
      <Ring size={size} maxGrowth={0.14} intensity={intensity} />
      <Ring size={size * 0.78} maxGrowth={0.08} intensity={intensity} />
      <Avatar alias={alias} size={size * AVATAR_SCALE} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", backgroundColor: artColors.cream, opacity: 0.07 },
});
