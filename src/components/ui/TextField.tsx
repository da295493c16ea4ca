import { type Ref, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { sizes, spacing, typography } from "@/theme/tokens";
import { countCodePoints } from "@/utils/text";

import { Field } from "./Field";
import type { TextVariant } from "./Text";

export interface TextFieldProps extends Omit<
  TextInputProps,
  "style" | "maxLength" | "onFocus" | "onBlur"
> {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter near the limit. Longer text is never cut: the form's schema refuses it. */
  limit?: number;
  /** Wraps a long one-line value, such as a house rule. The return key adds no line break. */
  isWrapping?: boolean;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

const COUNTER_THRESHOLD = 0.7;
const WRAPPING_PROPS = {
  multiline: true,
  submitBehavior: "blurAndSubmit",
  returnKeyType: "done",
} as const;

export function TextField({
  label,
  hint,
  error,
  limit,
  isWrapping = false,
  onChangeText,
  variant = "body",
  ...inputProps
}: TextFieldProps) {
  const { theme } = useUnistyles();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value);
  const counter = limit && length >= limit * COUNTER_THRESHOLD ? { length, limit } : undefined;

  return (
    <Field label={label} hint={hint} error={error} counter={counter} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={2}
        placeholderTextColor={theme.colors.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input(variant, inputProps.multiline ?? false)}
        onChangeText={(text) => onChangeText?.(isWrapping ? text.replaceAll("\n", " ") : text)}
        {...(isWrapping && WRAPPING_PROPS)}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: (variant: TextVariant, isMultiline: boolean) => ({
    ...typography[variant],
    fontSize: Math.max(16, typography[variant].fontSize),
    color: theme.colors.text,
    minHeight: isMultiline ? 104 : sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    textAlignVertical: isMultiline ? "top" : "center",
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  }),
}));
