import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, spacing } from "@/theme/tokens";

import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingButton(props: FloatingButtonProps) {
  return (
    <View style={styles.anchor}>
      <IconButton tone="primary" size={56} {...props} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  anchor: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radius.round,
    // The ring separates it from a primary button that scrolls underneath.
    borderWidth: 2,
    borderColor: theme.colors.background,
    boxShadow: theme.shadows.floating,
  },
}));
