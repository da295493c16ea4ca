import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { spacing } from "@/theme/tokens";

import { Column } from "./Stack";
import { Text } from "./Text";
import { Scene, type SceneName } from "../art/Scene";

interface EmptyStateProps {
  scene: SceneName;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ scene, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="lg" justify="center" style={styles.container}>
      <Column align="center">
        <Scene name={scene} />
      </Column>
      <Column gap="sm">
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: 340,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
});
