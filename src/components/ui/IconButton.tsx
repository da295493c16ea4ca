import { StyleSheet } from "react-native-unistyles";

import { radius, sizes } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { type Tone, tones } from "./tones";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = "surface",
  size = sizes.touchTarget,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <SpringPressable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.button(tone, size, isDisabled)}
    >
      <Icon name={icon} size={Math.round(size * 0.43)} color={tones[tone].foreground} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (tone: Tone, size: number, isDisabled: boolean) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: theme.colors[tones[tone].background],
    ...(tone === "surface" && { boxShadow: theme.shadows.card }),
    opacity: isDisabled ? 0.45 : 1,
  }),
}));
