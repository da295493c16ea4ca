import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { PhotoPager } from "@/components/albums/PhotoPager";
import { ReportMenuButton } from "@/components/moderation/ReportMenuButton";
import { Avatar } from "@/components/ui/Avatar";
import { IconButton } from "@/components/ui/IconButton";
import { LightStatusBar } from "@/components/ui/LightStatusBar";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useAlbumPhotos, useAlbumSummary, useDeletePhoto } from "@/hooks/albums/useAlbum";
import type { ScreenProps } from "@/navigation/params";
import { isAccessError } from "@/services/errors";
import type { Photo } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";
import { showToast } from "@/stores/toast.store";
import { spacing } from "@/theme/tokens";
import { formatDate } from "@/utils/dates";

/** The next page is requested when fewer photos than this remain. */
const PREFETCH_PHOTO_COUNT = 5;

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

function PhotoFooter({ photo, index, count, onIndexChange }: PhotoFooterProps) {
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

interface DeletePhotoButtonProps {
  photoId: string;
  deletion: ReturnType<typeof useDeletePhoto>;
}

function DeletePhotoButton({ photoId, deletion }: DeletePhotoButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  function closeAfterDeletion() {
    showToast(t("albums.viewer.deleted"));
    navigation.goBack();
  }

  function confirmDeletion() {
    showDialog({
      title: t("albums.viewer.deleteTitle"),
      message: t("albums.viewer.deleteMessage"),
      dismissLabel: t("albums.viewer.keep"),
      actions: [
        {
          label: t("albums.viewer.delete"),
          tone: "danger",
          onPress: () => deletion.mutate(photoId, { onSuccess: closeAfterDeletion }),
        },
      ],
    });
  }

  return (
    <IconButton
      icon="trash-2"
      tone="night"
      label={t("albums.viewer.delete")}
      isDisabled={isOffline || deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

export function PhotoScreen({ route, navigation }: ScreenProps<"Photo">) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  const { gatheringId } = route.params;
  const { data, error, hasNextPage, isFetching, isPending, fetchNextPage } =
    useAlbumPhotos(gatheringId);
  const photoCount = useAlbumSummary(gatheringId).data?.photoCount ?? 0;
  const deletion = useDeletePhoto(gatheringId);
  // An id, not an index: new photos are inserted at the start while the viewer is open.
  const [photoId, setPhotoId] = useState(route.params.photoId);

  const photos = isAccessError(error) ? [] : (data ?? []);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  // A missing photo may only have been pushed past the loaded pages by newer ones.
  const isNearEnd = !photo || photos.length - index <= PREFETCH_PHOTO_COUNT;
  const shouldLoadMore = hasNextPage && isNearEnd && !isFetching && !error && !deletion.isSuccess;

  useEffect(() => {
    if (shouldLoadMore) void fetchNextPage();
  }, [shouldLoadMore, fetchNextPage]);

  const showPhotoAt = (nextIndex: number) => setPhotoId(photos[nextIndex]?.id ?? photoId);

  const total = Math.max(photoCount, photos.length);
  return (
    <View style={styles.screen(insets.top, insets.bottom)}>
      <LightStatusBar />
      <Row gap="sm" style={styles.bar}>
        <IconButton icon="x" tone="night" label={t("common.close")} onPress={navigation.goBack} />
        <Column isFlexible>
          {photo && (
            <Text variant="mono" color="onNightMuted">
              {t("albums.viewer.position", { number: index + 1, total })}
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
            {t(isPending ? "common.loading" : "albums.viewer.removed")}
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
