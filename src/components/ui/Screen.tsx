import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { sizes, spacing } from "@/theme/tokens";

import { IconButton } from "./IconButton";
import { OfflineBanner } from "./OfflineBanner";
import { Row } from "./Stack";
import { Text } from "./Text";

interface ScreenProps {
  title: string;
  /** An IconButton at the end of the header. */
  action?: ReactNode;
  /** Usually a ScrollBody, a QueryView or a PagedList. */
  children: ReactNode;
}

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!navigation.canGoBack()) return null;
  return <IconButton icon="chevron-left" label={t("common.back")} onPress={navigation.goBack} />;
}

/** A screen on the stack: a header with a back button, the Offline banner, and the content. */
export function Screen({ title, action, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen(insets.top)}>
      <Row gap="sm" style={styles.header}>
        <View style={styles.headerEnd}>
          <BackButton />
        </View>
        <Text
          variant="bodyStrong"
          align="center"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.headerEnd}>{action}</View>
      </Row>
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (paddingTop: number) => ({
    flex: 1,
    paddingTop,
    backgroundColor: theme.colors.background,
  }),
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  headerEnd: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  title: { flex: 1 },
}));
