import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { useAlbumSummary } from "@/hooks/albums/useAlbum";
import { useGathering } from "@/hooks/gatherings/useGatherings";
import { spacing } from "@/theme/tokens";
import { formatDate } from "@/utils/dates";

import { getGatheringTitle } from "../gatherings/gatheringStatus";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

export function AlbumHeader({ gatheringId }: { gatheringId: string }) {
  const { t } = useTranslation();
  const gathering = useGathering(gatheringId).data;
  const count = useAlbumSummary(gatheringId).data?.photoCount;
  const overline = [
    gathering && formatDate(gathering.startAt, "EEE d MMM yyyy", gathering.timeZone),
    count && t("albums.photoCount", { count }),
  ];

  return (
    <Column gap="xs" style={styles.header}>
      <Text variant="monoLabel" color="textMuted">
        {overline.filter(Boolean).join(" · ")}
      </Text>
      {gathering && (
        <Text variant="display" role="heading" numberOfLines={3}>
          {getGatheringTitle(gathering)}
        </Text>
      )}
      <Row gap="xs">
        <Icon name="lock" size={13} color="textMuted" />
        <Text variant="caption" color="textMuted">
          {t("albums.audience")}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 2, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
