import { type ReactNode, useState } from "react";
import { type ScrollViewProps, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { useScreenSize } from "@/hooks/useScreenSize";
import { spacing } from "@/theme/tokens";

interface ScrollBodyProps {
  /** Drawn edge to edge above the padded content. */
  cover?: ReactNode;
  /** Stays at the bottom, above the keyboard. With large text it follows the content instead. */
  footer?: ReactNode;
  /** Keeps the footer at the bottom at every text size. */
  isFooterAlwaysPinned?: boolean;
  onScroll?: ScrollViewProps["onScroll"];
  children: ReactNode;
}

const FILL = { flex: 1 };
const GROW = { flexGrow: 1 };

/** Scrolling content that keeps the focused field clear of the keyboard. */
export function ScrollBody({
  cover,
  footer,
  isFooterAlwaysPinned = false,
  onScroll,
  children,
}: ScrollBodyProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { hasLargeText } = useScreenSize();
  const isFooterPinned = Boolean(footer) && (isFooterAlwaysPinned || !hasLargeText);

  return (
    <>
      <KeyboardAwareScrollView
        style={FILL}
        contentContainerStyle={GROW}
        tabIndex={0}
        bottomOffset={(isFooterPinned ? footerHeight : 0) + spacing.xl}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
      >
        {cover}
        <View style={styles.content(isFooterPinned ? 0 : insets.bottom)}>
          {children}
          {!isFooterPinned && footer}
        </View>
      </KeyboardAwareScrollView>
      {isFooterPinned && (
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
