import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { springs } from "@/theme/tokens";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

type AccessibilityProp =
  "role" | "accessibilityHint" | "aria-checked" | "aria-selected" | "aria-busy";

interface SpringPressableProps extends Pick<PressableProps, AccessibilityProp | "disabled"> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped. Reanimated skips the spring under reduced motion. */
export function SpringPressable({
  label,
  onPress,
  role = "button",
  style,
  ...props
}: SpringPressableProps) {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    void selectionAsync();
    onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, springs.press))}
      onPressOut={() => scale.set(withSpring(1, springs.press))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
