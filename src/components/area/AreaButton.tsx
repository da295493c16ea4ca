import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { useScreenSize } from "@/hooks/useScreenSize";
import type { RadiusKm } from "@/services/generated/api";
import { radius, sizes, spacing } from "@/theme/tokens";

import { Icon } from "../ui/Icon";
import { SpringPressable } from "../ui/SpringPressable";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

export function AreaButton({ name, radiusKm }: { name: string; radiusKm: RadiusKm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow, hasLargeText } = useScreenSize();
  const summary = t("feed.area.summary", { name, radiusKm });
  return (
    <SpringPressable
      label={t("feed.area.change", { summary })}
      onPress={() => navigation.navigate("Area")}
      style={styles.pill}
    >
      {isNarrow || hasLargeText ? (
        <Column gap="none" style={styles.lines}>
          <Text variant="captionStrong" align="center" numberOfLines={1} maxFontSizeMultiplier={1}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1}>
            {t("feed.area.kilometres", { radiusKm })}
          </Text>
        </Column>
      ) : (
        <>
          <Icon name="map-pin" size={14} />
          <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {summary}
          </Text>
        </>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  lines: { flexShrink: 1 },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.card,
  },
}));
