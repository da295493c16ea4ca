import { View, type ViewProps, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { spacing } from "@/theme/tokens";

type Gap = keyof typeof spacing | "none";

interface StackProps extends ViewProps {
  gap?: Gap;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the free space in its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = "md",
  align = "stretch",
  justify = "flex-start",
  isFlexible,
  style,
  ...props
}: StackProps) {
  return (
    <View
      style={[styles.stack(gap, align, justify), isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

export function Row({
  align = "center",
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }) {
  return (
    <Column align={align} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  stack: (gap: Gap, alignItems: StackProps["align"], justifyContent: StackProps["justify"]) => ({
    gap: gap === "none" ? 0 : spacing[gap],
    alignItems,
    justifyContent,
  }),
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
});
