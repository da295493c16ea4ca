import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { useScreenSize } from "@/hooks/useScreenSize";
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
  const { isShort } = useScreenSize();
  return (
    <Column gap={isShort ? "md" : "lg"} justify="center" style={styles.container(isShort)}>
      <Column align="center">
        <Scene name={scene} />
      </Column>
      <Column gap="sm" align="center">
        <Text variant="title" align="center" role="heading" style={styles.title}>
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
  // Narrower than the message, so that a two-line title does not end on a single word.
  title: { maxWidth: 276 },
  container: (isShort: boolean) => ({
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: 340,
    paddingHorizontal: isShort ? spacing.xs : spacing.lg,
    paddingVertical: isShort ? spacing.xs : spacing.xl,
  }),
});
