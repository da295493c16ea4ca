import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { spacing } from "@/theme/tokens";

import { LightStatusBar } from "../ui/LightStatusBar";

const GROW = { flexGrow: 1 };

/** A full screen that is dark in both themes. It scrolls only when large text needs the room. */
export function NightLayout({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <ScrollView contentContainerStyle={GROW} alwaysBounceVertical={false}>
        <View style={styles.content(insets.top, insets.bottom)}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.night },
  content: (topInset: number, bottomInset: number) => ({
    flexGrow: 1,
    gap: spacing.lg,
    overflow: "hidden",
    paddingHorizontal: spacing.xl,
    paddingTop: topInset + spacing.sm,
    paddingBottom: bottomInset + spacing.lg,
  }),
}));
