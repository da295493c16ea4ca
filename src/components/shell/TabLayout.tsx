import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { spacing } from "@/theme/tokens";

import { CallActivityBar } from "../calls/CallActivityBar";
import { SafetyActivityBar } from "../safety/SafetyActivityBar";
import { IconButton } from "../ui/IconButton";
import { OfflineBanner } from "../ui/OfflineBanner";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

interface TabLayoutProps {
  title: string;
  overline?: string;
  /** Controls before the safety kit's shield. */
  actions?: ReactNode;
  /** UnderlineTabs under the title. */
  tabs?: ReactNode;
  children: ReactNode;
}

export function TabLayout({ title, overline, actions, tabs, children }: TabLayoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen(insets.top)}>
      <CallActivityBar />
      <SafetyActivityBar />
      <Row gap="sm" style={styles.header}>
        <Column gap="none">
          {overline && (
            <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.2}>
              {overline}
            </Text>
          )}
          <Text variant="display" role="heading" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        </Column>
        <Row gap="sm" justify="flex-end" isFlexible>
          {actions}
          <IconButton
            icon="shield"
            label={t("common.safetyKit")}
            onPress={() => navigation.navigate("SafetyKit")}
          />
        </Row>
      </Row>
      {tabs}
      <OfflineBanner />
      <Column gap="none" isFlexible>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (paddingTop: number) => ({
    flex: 1,
    paddingTop,
    backgroundColor: theme.colors.background,
  }),
  header: {
    minHeight: 62,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
