import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ColorName } from "@/theme/themes";
import { typography } from "@/theme/tokens";

export type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "auto" | "center" | "right";
}

// Large titles scale less than body text, as the system's own do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.3,
  display: 1.4,
  title: 1.6,
  monoLarge: 1.3,
  monoLabel: 1.5,
};

export function Text({
  variant = "body",
  color = "text",
  align = "auto",
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[styles.text(variant, color, align), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName, textAlign: TextProps["align"]) => ({
    ...typography[variant],
    color: theme.colors[color],
    textAlign,
    flexShrink: 1,
  }),
}));
