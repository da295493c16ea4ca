import { useEffect } from "react";
import { useFormContext, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCancelGathering } from "@/hooks/gatherings/useGatheringActions";
import { useServerNow } from "@/hooks/useServerNow";
import type { GatheringDetail } from "@/services/generated/api";
import { showDialog } from "@/stores/dialog.store";
import { showToast } from "@/stores/toast.store";

import { Button } from "../../ui/Button";

interface CancelGatheringButtonProps {
  gathering: GatheringDetail;
  onCancelled: () => void;
}

export function CancelGatheringButton({ gathering, onCancelled }: CancelGatheringButtonProps) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { reset } = useFormContext();
  const { isDirty } = useFormState();
  const cancel = useCancelGathering(gathering.id);

  // Waits for the reset, or leaving would ask about edits that can no longer be saved.
  useEffect(() => {
    if (cancel.isSuccess && !isDirty) onCancelled();
  }, [cancel.isSuccess, isDirty, onCancelled]);

  function handleSuccess() {
    showToast(t("gatherings.editor.cancelled"));
    reset();
  }

  function confirmCancellation() {
    showDialog({
      title: t("gatherings.editor.cancelTitle"),
      message: t("gatherings.editor.cancelMessage"),
      actions: [
        {
          label: t("gatherings.editor.cancel"),
          tone: "danger",
          onPress: () => cancel.mutate(undefined, { onSuccess: handleSuccess }),
        },
      ],
      dismissLabel: t("gatherings.editor.keep"),
    });
  }

  if (Date.parse(gathering.startAt) <= now) return null;
  return (
    <Button
      label={t("gatherings.editor.cancel")}
      tone="danger"
      isBusy={cancel.isPending}
      onPress={confirmCancellation}
    />
  );
}
