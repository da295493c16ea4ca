import { useTranslation } from "react-i18next";

import {
  convertToFormValues,
  createEmptyValues,
} from "@/components/gatherings/editor/gatheringForm";
import { GatheringForm } from "@/components/gatherings/editor/GatheringForm";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useCancelGathering } from "@/hooks/gatherings/useGatheringActions";
import { useGathering } from "@/hooks/gatherings/useGatherings";
import { useServerNow } from "@/hooks/useServerNow";
import type { ScreenProps } from "@/navigation/params";
import { useAreaStore } from "@/stores/area.store";
import { showDialog } from "@/stores/dialog.store";
import { showToast } from "@/stores/toast.store";

function CancelGatheringButton({
  gatheringId,
  onCancelled,
}: {
  gatheringId: string;
  onCancelled: () => void;
}) {
  const { t } = useTranslation();
  const cancel = useCancelGathering(gatheringId);

  function handleCancelled() {
    showToast(t("gatherings.editor.cancelled"));
    onCancelled();
  }

  function confirmCancellation() {
    showDialog({
      title: t("gatherings.editor.cancelTitle"),
      message: t("gatherings.editor.cancelMessage"),
      actions: [
        {
          label: t("gatherings.editor.cancel"),
          tone: "danger",
          onPress: () => cancel.mutate(undefined, { onSuccess: handleCancelled }),
        },
      ],
      dismissLabel: t("gatherings.editor.keep"),
    });
  }

  return (
    <Button
      label={t("gatherings.editor.cancel")}
      tone="danger"
      isBusy={cancel.isPending}
      onPress={confirmCancellation}
    />
  );
}

function ExistingGatheringForm({
  gatheringId,
  onDone,
}: {
  gatheringId: string;
  onDone: () => void;
}) {
  const query = useGathering(gatheringId);
  const now = useServerNow();
  // A copy from the feed has no venue, so the form waits for the full gathering.
  const data = query.data?.venue ? query.data : undefined;
  return (
    <QueryView query={{ ...query, data }}>
      {(gathering) => (
        <GatheringForm
          gatheringId={gatheringId}
          initialValues={convertToFormValues(gathering)}
          onSaved={onDone}
        >
          {Date.parse(gathering.startAt) > now && (
            <CancelGatheringButton gatheringId={gatheringId} onCancelled={onDone} />
          )}
        </GatheringForm>
      )}
    </QueryView>
  );
}

export function GatheringEditorScreen({ route, navigation }: ScreenProps<"GatheringEditor">) {
  const { t } = useTranslation();
  const locality = useAreaStore((state) => state.area?.locality ?? null);

  if (route.params) {
    return (
      <Screen title={t("gatherings.editor.editTitle")}>
        <ExistingGatheringForm gatheringId={route.params.gatheringId} onDone={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen title={t("gatherings.editor.createTitle")}>
      <GatheringForm
        initialValues={createEmptyValues(locality)}
        onSaved={({ id }) => navigation.replace("Gathering", { gatheringId: id })}
      />
    </Screen>
  );
}
