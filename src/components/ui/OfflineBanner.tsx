import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { useIsOffline } from "@/stores/connectivity.store";
import { spacing } from "@/theme/tokens";

import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return (
    <Row gap="sm" role="status" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={15} color="onAccentContainer" />
      <Text variant="captionStrong" color="onAccentContainer" style={styles.title}>
        {t("common.offline.title")}
      </Text>
      <Text variant="caption" color="onAccentContainer">
        {t("common.offline.banner")}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: theme.colors.accentContainer,
  },
  title: { flexShrink: 0 },
}));
