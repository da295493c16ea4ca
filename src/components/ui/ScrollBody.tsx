import { type ReactNode, useState } from "react";
import { type ScrollViewProps, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { spacing } from "@/theme/tokens";

interface ScrollBodyProps {
  /** Drawn edge to edge above the padded content. */
  cover?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onScroll?: ScrollViewProps["onScroll"];
  children: ReactNode;
}

const FILL = { flex: 1 };
const GROW = { flexGrow: 1 };

/** Scrolling content that keeps the focused field clear of the keyboard. */
export function ScrollBody({ cover, footer, onScroll, children }: ScrollBodyProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        style={FILL}
        contentContainerStyle={GROW}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
      >
        {cover}
        <View style={styles.content(footer ? 0 : insets.bottom)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={styles.footer(insets.bottom)}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: (bottomInset: number) => ({
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl + bottomInset,
  }),
  footer: (bottomInset: number) => ({
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md + bottomInset,
    borderTopWidth: 1,
    borderTopColor: theme.colors.outline,
    backgroundColor: theme.colors.background,
  }),
}));
