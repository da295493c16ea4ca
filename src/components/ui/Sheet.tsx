import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { radius, spacing, springs } from "@/theme/tokens";

import { Button } from "./Button";
import { Text } from "./Text";

interface SheetProps {
  title: string;
  /** Asks before a dismissal. The form's state must live outside `children`, which then unmount. */
  isDirty?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 100;
const ROOT_STYLE = { flex: 1, justifyContent: "flex-end" } as const;
const SHRINK = { flexShrink: 1 };

function SheetFrame({ title, onClose, children }: Omit<SheetProps, "isDirty">) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, offset.get()) }],
  }));

  useEffect(() => offset.set(withSpring(0, springs.sheet)), [offset]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(translationY))
    .onEnd(({ translationY }) => {
      offset.set(withSpring(0, springs.sheet));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={ROOT_STYLE}>
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={onClose}
          style={styles.scrim}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={{ ...SHRINK, marginTop: insets.top + spacing.xl }}
        >
          <Animated.View style={[SHRINK, slideStyle]}>
            <View style={styles.panel} onAccessibilityEscape={onClose}>
              <GestureDetector gesture={drag}>
                <View style={styles.header} collapsable={false}>
                  <View style={styles.handle} />
                  <Text variant="title" role="heading">
                    {title}
                  </Text>
                </View>
              </GestureDetector>
              <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                <View style={styles.content(insets.bottom)}>{children}</View>
              </ScrollView>
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A bottom sheet, open while it is rendered and no other screen, such as a call, covers its own. */
export function Sheet({ title, isDirty = false, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelDismissal = () => setIsConfirming(false);

  // The question replaces the content, because iOS presents one modal at a time.
  if (isConfirming) {
    return (
      <SheetFrame title={t("common.discard.title")} onClose={cancelDismissal}>
        <Text color="textMuted" role="alert">
          {t("common.discard.message")}
        </Text>
        <Button label={t("common.discard.confirm")} tone="danger" onPress={onClose} />
        <Button label={t("common.discard.keep")} tone="plainMuted" onPress={cancelDismissal} />
      </SheetFrame>
    );
  }
  return (
    <SheetFrame title={title} onClose={isDirty ? () => setIsConfirming(true) : onClose}>
      {children}
    </SheetFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: theme.colors.scrim,
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: theme.colors.background,
    boxShadow: `0 -1px 0 ${theme.colors.outline}`,
  },
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: theme.colors.outlineStrong,
  },
  content: (bottomInset: number) => ({
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg + bottomInset,
  }),
}));
