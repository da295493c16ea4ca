import { ActivityIndicator } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { useScreenSize } from "@/hooks/useScreenSize";
import { radius, sizes, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";
import { type Tone, tones } from "./tones";

interface ButtonProps {
  label: string;
  /** For when `label` alone is ambiguous, as in a list. It must start with `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
  /** Shares a Row's width with its siblings. */
  isFlexible?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  tone = "primary",
  icon,
  isCompact = false,
  isFlexible,
  isBusy = false,
  isDisabled = false,
}: ButtonProps) {
  const { theme } = useUnistyles();
  const { hasLargeText } = useScreenSize();
  const { foreground } = tones[tone];
  return (
    <SpringPressable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button(tone, isCompact, isDisabled), isFlexible && styles.flexible]}
    >
      {isBusy && <ActivityIndicator size="small" color={theme.colors[foreground]} aria-hidden />}
      {icon && !isBusy && !hasLargeText && (
        <Icon name={icon} size={isCompact ? 15 : 18} color={foreground} />
      )}
      <Text
        variant={isCompact ? "captionStrong" : "bodyStrong"}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isCompact ? 1.7 : 1.5}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (tone: Tone, isCompact: boolean, isDisabled: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: isCompact ? sizes.touchTarget : sizes.button,
    paddingHorizontal: isCompact ? spacing.lg : spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: theme.colors[tones[tone].background],
    opacity: isDisabled ? 0.45 : 1,
  }),
  flexible: { flex: 1 },
}));
