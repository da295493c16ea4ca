import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { AlbumHeader } from "@/components/albums/AlbumHeader";
import { AttendeesOnly } from "@/components/albums/AttendeesOnly";
import { PhotoGrid } from "@/components/albums/PhotoGrid";
import { UploadBar } from "@/components/albums/UploadBar";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useAlbumPhotos } from "@/hooks/albums/useAlbum";
import type { ScreenProps } from "@/navigation/params";
import { hasErrorCode } from "@/services/errors";

export function AlbumScreen({ route, navigation }: ScreenProps<"Album">) {
  const { t } = useTranslation();
  const { gatheringId } = route.params;
  const photos = useAlbumPhotos(gatheringId);
  const openPhoto = useCallback(
    (photoId: string) => navigation.navigate("Photo", { gatheringId, photoId }),
    [navigation, gatheringId],
  );

  const denied = hasErrorCode(photos.error, "forbidden") ? (
    <AttendeesOnly message={t("albums.denied.message")} />
  ) : undefined;
  const empty = (
    <EmptyState
      scene="photos"
      title={t("albums.empty.title")}
      message={t("albums.empty.message")}
    />
  );

  return (
    <Screen title={t("albums.title")}>
      <QueryView query={photos} unavailable={denied}>
        {() => (
          <>
            <PhotoGrid
              query={photos}
              header={<AlbumHeader gatheringId={gatheringId} />}
              empty={empty}
              onOpen={openPhoto}
            />
            <UploadBar gatheringId={gatheringId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
