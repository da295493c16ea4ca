import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { spacing } from "@/theme/tokens";

import { Column } from "./Stack";
import { Text } from "./Text";

/** A small capital label, and what it introduces. */
export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Column gap="sm" style={styles.section}>
      <Text variant="label" color="textMuted" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.xs } });
