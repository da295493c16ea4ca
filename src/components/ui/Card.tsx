import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, spacing } from "@/theme/tokens";

interface CardProps {
  padding?: keyof typeof spacing | "none";
  children: ReactNode;
}

export function Card({ padding = "lg", children }: CardProps) {
  return <View style={styles.card(padding === "none" ? 0 : spacing[padding])}>{children}</View>;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create((theme) => ({
  card: (padding: number) => ({
    padding,
    gap: Math.min(padding, spacing.md),
    borderRadius: radius.card,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.card,
    overflow: "hidden",
  }),
  divider: { height: 1, backgroundColor: theme.colors.outline },
}));
