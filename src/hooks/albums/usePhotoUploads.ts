import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { pickPhotos } from "@/services/photoFiles";
import { createUpload, removeUpload, sendUpload } from "@/services/photoUploads";
import { queryClient, refetchQueries } from "@/services/queryClient";
import { shouldRetryUpload } from "@/services/upload";
import { type PhotoUpload, updateUpload, usePhotoUploadStore } from "@/stores/photoUploads.store";
import { showToast } from "@/stores/toast.store";

import { prependCachedPhoto } from "./useAlbum";

const MUTATION_KEY = ["photo-upload"];

const isPending = (upload: PhotoUpload) => upload.error === null;

export function usePhotoUploads(gatheringId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allUploads = usePhotoUploadStore((state) => state.uploads);
  const uploads = allUploads.filter((upload) => upload.gatheringId === gatheringId);

  const sending = useMutation({
    mutationKey: MUTATION_KEY,
    // Mutations in one scope run in turn, so only one full-size bitmap is in memory.
    scope: { id: "photo-upload" },
    mutationFn: ({ id }: PhotoUpload) => sendUpload(id),
    retry: shouldRetryUpload,
    meta: { showsErrorInline: true, skipsRefetch: true },
    onSuccess(photo, upload) {
      if (photo) prependCachedPhoto(upload.gatheringId, photo);
      removeUpload(upload.id);
    },
    onError: (error, { id }) => updateUpload(id, { error }),
    onSettled() {
      const isLastMutation = queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1;
      if (!isLastMutation) return;
      refetchQueries();
      // The album's screen shows the failures itself, but the member may have left it.
      const hasFailures = usePhotoUploadStore.getState().uploads.length > 0;
      if (hasFailures && !navigation.isFocused()) showToast(t("albums.upload.incomplete"), "error");
    },
  });

  const picking = useMutation({
    mutationFn: pickPhotos,
    meta: { showsErrorInline: true, skipsRefetch: true },
    onSuccess(uris) {
      for (const uri of uris) sending.mutate(createUpload(gatheringId, uri));
    },
    onError: () => showToast(t("albums.upload.pickerFailed"), "error"),
  });

  function retryUpload(upload: PhotoUpload) {
    updateUpload(upload.id, { error: null, progress: 0 });
    sending.mutate(upload);
  }

  return {
    pendingUploads: uploads.filter(isPending),
    failedUploads: uploads.filter((upload) => !isPending(upload)),
    isPicking: picking.isPending,
    addPhotos: picking.mutate,
    retryUpload,
  };
}
