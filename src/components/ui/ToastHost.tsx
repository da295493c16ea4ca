import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { useToastStore } from "@/stores/toast.store";
import { radius, spacing } from "@/theme/tokens";

import { Icon } from "./Icon";
import { Text } from "./Text";

const VISIBLE_DURATION_MS = 4000;

/** Renders what `showToast` asks for. It lets touches through. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const isError = toast.tone === "error";
  return (
    <View role="status" style={styles.toast(insets.top)}>
      <Icon
        name={isError ? "alert-circle" : "check-circle"}
        size={18}
        color={isError ? "nightDanger" : "accent"}
      />
      <Text color="onNight">{toast.message}</Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: (topInset: number) => ({
    position: "absolute",
    top: topInset + spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: theme.colors.nightSurface,
    boxShadow: theme.shadows.floating,
    pointerEvents: "none",
  }),
}));
