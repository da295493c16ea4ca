import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { DeletePhotoButton } from "@/components/albums/DeletePhotoButton";
import { PhotoFooter } from "@/components/albums/PhotoFooter";
import { PhotoPager } from "@/components/albums/PhotoPager";
import { ReportMenuButton } from "@/components/moderation/ReportMenuButton";
import { IconButton } from "@/components/ui/IconButton";
import { LightStatusBar } from "@/components/ui/LightStatusBar";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { usePhotoViewer } from "@/hooks/albums/usePhotoViewer";
import type { ScreenProps } from "@/navigation/params";
import { spacing } from "@/theme/tokens";

export function PhotoScreen({ route, navigation }: ScreenProps<"Photo">) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { gatheringId, photoId } = route.params;
  const { photos, photo, index, totalCount, isLoading, deletion, showPhotoAt } = usePhotoViewer(
    gatheringId,
    photoId,
  );

  return (
    <View style={styles.screen(insets.top, insets.bottom)}>
      <LightStatusBar />
      <Row gap="sm" style={styles.bar}>
        <IconButton icon="x" tone="night" label={t("common.close")} onPress={navigation.goBack} />
        <Column isFlexible>
          {photo && (
            <Text variant="mono" color="onNightMuted">
              {t("albums.viewer.position", { number: index + 1, total: totalCount })}
            </Text>
          )}
        </Column>
        {photo?.canDelete && <DeletePhotoButton photoId={photo.id} deletion={deletion} />}
        {photo && !photo.isOwn && (
          <ReportMenuButton
            targetType="photo"
            targetId={photo.id}
            alias={photo.uploader.alias}
            tone="night"
          />
        )}
      </Row>
      <OfflineBanner />
      {photo ? (
        <>
          <PhotoPager photos={photos} index={index} onIndexChange={showPhotoAt} />
          <PhotoFooter
            photo={photo}
            index={index}
            count={photos.length}
            onIndexChange={showPhotoAt}
          />
        </>
      ) : (
        <Column justify="center" isFlexible>
          <Text color="onNightMuted" align="center">
            {t(isLoading ? "common.loading" : "albums.viewer.removed")}
          </Text>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (paddingTop: number, bottomInset: number) => ({
    flex: 1,
    paddingTop,
    paddingBottom: bottomInset + spacing.xs,
    backgroundColor: theme.colors.night,
  }),
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
