import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { radius, sizes, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";
import { type Tone, tones } from "./tones";

interface ActivityBarProps {
  icon: IconName;
  label: string;
  tone: Tone;
  onPress: () => void;
  /** A timer at the end of the bar. It is not announced. */
  children?: ReactNode;
}

/** The slim bar at the top of every tab while something runs: a call, or a safety timer. */
export function ActivityBar({ icon, label, tone, onPress, children }: ActivityBarProps) {
  const { foreground } = tones[tone];
  return (
    <SpringPressable label={label} onPress={onPress} style={styles.bar(tone)}>
      <Icon name={icon} size={16} color={foreground} />
      <Text variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {children}
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (tone: Tone) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: theme.colors[tones[tone].background],
  }),
  label: { flex: 1 },
}));
