import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useRemoveConnection } from "@/hooks/connections/useConnections";
import { useIsOffline } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";
import { showToast } from "@/stores/toast.store";

import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

interface RemoveConnectionButtonProps {
  connectionId: string;
  alias: string;
}

export function RemoveConnectionButton({ connectionId, alias }: RemoveConnectionButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const removal = useRemoveConnection(connectionId);

  function removeConnection() {
    removal.mutate(undefined, {
      onSuccess() {
        showToast(t("connections.remove.done"));
        navigation.goBack();
      },
    });
  }

  function confirmRemoval() {
    showDialog({
      title: t("connections.remove.title", { alias }),
      message: t("connections.remove.message"),
      actions: [
        { label: t("connections.remove.confirm"), tone: "danger", onPress: removeConnection },
      ],
    });
  }

  return (
    <>
      <Button
        label={t("connections.remove.action")}
        tone="plainMuted"
        icon="user-minus"
        isBusy={removal.isPending}
        isDisabled={isOffline}
        onPress={confirmRemoval}
      />
      {isOffline && (
        <Text variant="caption" color="textMuted" align="center">
          {t("common.offline.actionDisabled")}
        </Text>
      )}
    </>
  );
}
