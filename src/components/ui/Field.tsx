import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, spacing } from "@/theme/tokens";

import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  counter?: { length: number; limit: number };
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text variant="caption" color="danger" role="alert" aria-live="assertive" style={styles.note}>
      {message}
    </Text>
  );
}

/** The frame around an input: its label, and its hint or error. */
export function Field({ label, hint, error, counter, isFocused = false, children }: FieldProps) {
  return (
    <Column gap="xs">
      <View style={styles.frame(isFocused, Boolean(error))}>
        <Row justify="space-between" aria-hidden>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          {counter && (
            <Text
              variant="monoLabel"
              color={counter.length > counter.limit ? "danger" : "textMuted"}
            >
              {counter.length}/{counter.limit}
            </Text>
          )}
        </Row>
        {children}
      </View>
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (isFocused: boolean, hasError: boolean) => ({
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: hasError ? theme.colors.danger : theme.colors[isFocused ? "primary" : "surface"],
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.card,
  }),
  note: { paddingHorizontal: spacing.xs },
}));
