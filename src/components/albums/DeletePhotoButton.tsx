import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { useDeletePhoto } from "@/hooks/albums/useAlbum";
import { useIsOffline } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";
import { showToast } from "@/stores/toast.store";

import { IconButton } from "../ui/IconButton";

interface DeletePhotoButtonProps {
  photoId: string;
  /** The screen owns it, because this button unmounts with the deleted photo. */
  deletion: ReturnType<typeof useDeletePhoto>;
}

export function DeletePhotoButton({ photoId, deletion }: DeletePhotoButtonProps) {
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
