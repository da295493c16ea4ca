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

export function Text({
  variant = "body",
  color = "text",
  align = "auto",
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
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
