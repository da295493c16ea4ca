import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { useAlbumSummary } from "@/hooks/albums/useAlbum";
import { usePhotoUploads } from "@/hooks/albums/usePhotoUploads";
import { describeError, hasErrorCode } from "@/services/errors";
import { removeUpload } from "@/services/photoUploads";
import { useIsOffline } from "@/stores/connectivity.store";
import type { PhotoUpload } from "@/stores/photoUploads.store";
import { radius, sizes, spacing } from "@/theme/tokens";

import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

const PREVIEW_STYLE = {
  width: sizes.touchTarget,
  height: sizes.touchTarget,
  borderRadius: radius.sm,
};

function removeUploads(uploads: PhotoUpload[]) {
  for (const { id } of uploads) removeUpload(id);
}

function canRetry({ error }: PhotoUpload): boolean {
  return !hasErrorCode(error, "invalid_photo", "photo_pixel_limit", "payload_too_large");
}

function UploadPreview({ upload }: { upload: PhotoUpload }) {
  return (
    <Image
      source={upload.sourceUri}
      cachePolicy="none"
      accessibilityLabel=""
      style={PREVIEW_STYLE}
    />
  );
}

function PendingUploads({ uploads }: { uploads: PhotoUpload[] }) {
  const { t } = useTranslation();
  const [currentUpload] = uploads;
  if (!currentUpload) return null;
  const label = t("albums.upload.pending", { count: uploads.length });
  const percent = Math.round(currentUpload.progress * 100);
  return (
    <Row style={styles.row}>
      <UploadPreview upload={currentUpload} />
      <Column gap="sm" isFlexible>
        <Text variant="bodyStrong">{label}</Text>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={styles.fill(percent)} />
        </View>
      </Column>
      <IconButton
        icon="x"
        tone="neutral"
        label={t("albums.upload.stop")}
        onPress={() => removeUploads(uploads)}
      />
    </Row>
  );
}

function FailedUploads({ uploads }: { uploads: PhotoUpload[] }) {
  const { t } = useTranslation();
  const [firstUpload] = uploads;
  if (!firstUpload) return null;
  const photoCount = t("albums.photoCount", { count: uploads.length });
  return (
    <Row gap="sm" style={styles.failure}>
      <Column gap="none" isFlexible accessible role="alert" aria-live="assertive">
        <Text variant="bodyStrong" color="danger">
          {t("albums.upload.failed")}
        </Text>
        <Text variant="caption" color="danger">
          {photoCount} · {describeError(firstUpload.error)}
        </Text>
      </Column>
      <IconButton
        icon="x"
        tone="danger"
        label={t("albums.upload.discard")}
        onPress={() => removeUploads(uploads)}
      />
    </Row>
  );
}

/** The album's footer: the button that adds photos, their progress, and their failures. */
export function UploadBar({ gatheringId }: { gatheringId: string }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const remainingCount = useAlbumSummary(gatheringId).data?.remainingUploadCount;
  const { pendingUploads, failedUploads, isPicking, addPhotos, retryUpload } =
    usePhotoUploads(gatheringId);
  const retryableUploads = failedUploads.filter(canRetry);

  function renderAction() {
    if (pendingUploads.length > 0) return <PendingUploads uploads={pendingUploads} />;
    const isAtLimit = remainingCount === 0;
    const isDisabled = isOffline || isAtLimit;
    return (
      <>
        {isDisabled && (
          <Text variant="caption" color="textMuted" align="center">
            {t(isOffline ? "common.offline.actionDisabled" : "errors.album_photo_limit")}
          </Text>
        )}
        {retryableUploads.length > 0 ? (
          <Button
            icon="refresh-cw"
            label={t("common.retry")}
            isDisabled={isDisabled}
            onPress={() => retryableUploads.forEach(retryUpload)}
          />
        ) : (
          <Button
            icon="plus"
            label={t("albums.upload.add")}
            isBusy={isPicking}
            isDisabled={isDisabled}
            onPress={() => addPhotos(remainingCount)}
          />
        )}
      </>
    );
  }

  return (
    <View style={styles.bar(insets.bottom)}>
      <FailedUploads uploads={failedUploads} />
      {renderAction()}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (bottomInset: number) => ({
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md + bottomInset,
    borderTopWidth: 1,
    borderTopColor: theme.colors.outline,
  }),
  row: { minHeight: sizes.button },
  track: { height: 6, borderRadius: radius.round, backgroundColor: theme.colors.outline },
  fill: (percent: number) => ({
    width: `${percent}%`,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: theme.colors.primary,
  }),
  failure: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: theme.colors.dangerContainer,
  },
}));
