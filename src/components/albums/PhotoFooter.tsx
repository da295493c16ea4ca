import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import type { Photo } from "@/services/generated/api";
import { spacing } from "@/theme/tokens";
import { formatDate } from "@/utils/dates";

import { Avatar } from "../ui/Avatar";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

function PhotoCredit({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" isFlexible>
      <Avatar alias={photo.uploader.alias} size={36} />
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" color="onNight" numberOfLines={1}>
          {photo.isOwn ? t("albums.viewer.you") : photo.uploader.alias}
        </Text>
        <Text variant="caption" color="onNightMuted">
          {t("albums.viewer.addedAt", { date: formatDate(photo.createdAt, "d MMM, HH:mm") })}
        </Text>
      </Column>
    </Row>
  );
}

interface PhotoFooterProps {
  photo: Photo;
  index: number;
  count: number;
  onIndexChange: (index: number) => void;
}

export function PhotoFooter({ photo, index, count, onIndexChange }: PhotoFooterProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.bar}>
      <PhotoCredit photo={photo} />
      <IconButton
        icon="chevron-left"
        tone="night"
        label={t("albums.viewer.previous")}
        isDisabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <IconButton
        icon="chevron-right"
        tone="night"
        label={t("albums.viewer.next")}
        isDisabled={index === count - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
