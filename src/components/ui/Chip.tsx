import { StyleSheet } from "react-native-unistyles";

import { radius, sizes, spacing } from "@/theme/tokens";

import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: "checkbox" | "radio";
}

export function Chip({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  role = "checkbox",
}: ChipProps) {
  return (
    <SpringPressable
      label={accessibilityLabel}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.chip(isSelected)}
    >
      <Text variant="captionStrong" color={isSelected ? "onPrimary" : "text"}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (isSelected: boolean) => ({
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: isSelected ? theme.colors.primary : theme.colors.surface,
    boxShadow: theme.shadows.card,
  }),
}));
