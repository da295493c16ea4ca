import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CancelGatheringButton } from "@/components/gatherings/editor/CancelGatheringButton";
import {
  convertToFormValues,
  createDuplicateValues,
  createEmptyValues,
} from "@/components/gatherings/editor/gatheringForm";
import { GatheringForm } from "@/components/gatherings/editor/GatheringForm";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useGathering } from "@/hooks/gatherings/useGatherings";
import type { ScreenProps } from "@/navigation/params";
import type { GatheringDetail } from "@/services/generated/api";
import { useAreaStore } from "@/stores/area.store";

function HostedGatheringLoader({
  gatheringId,
  children,
}: {
  gatheringId: string;
  children: (gathering: GatheringDetail) => ReactNode;
}) {
  const query = useGathering(gatheringId);
  // A list's copy may predate the last edit or lack the venue, so the form waits for the server's.
  const data = query.isFetchedAfterMount && query.data?.venue ? query.data : undefined;
  return <QueryView query={{ ...query, data }}>{children}</QueryView>;
}

export function GatheringEditorScreen({ route, navigation }: ScreenProps<"GatheringEditor">) {
  const { t } = useTranslation();
  const locality = useAreaStore((state) => state.area?.locality ?? null);
  const { params } = route;

  function openGathering({ id }: GatheringDetail) {
    navigation.replace("Gathering", { gatheringId: id });
  }

  if (!params) {
    return (
      <Screen title={t("gatherings.editor.createTitle")}>
        <GatheringForm initialValues={createEmptyValues(locality)} onSaved={openGathering} />
      </Screen>
    );
  }
  if ("sourceId" in params) {
    return (
      <Screen title={t("hosting.duplicate.title")}>
        <HostedGatheringLoader gatheringId={params.sourceId}>
          {(source) => (
            <GatheringForm
              source={source}
              initialValues={createDuplicateValues(source)}
              onSaved={openGathering}
            />
          )}
        </HostedGatheringLoader>
      </Screen>
    );
  }
  return (
    <Screen title={t("gatherings.editor.editTitle")}>
      <HostedGatheringLoader gatheringId={params.gatheringId}>
        {(gathering) => (
          <GatheringForm
            gatheringId={gathering.id}
            initialValues={convertToFormValues(gathering)}
            onSaved={navigation.goBack}
          >
            <CancelGatheringButton gathering={gathering} onCancelled={navigation.goBack} />
          </GatheringForm>
        )}
      </HostedGatheringLoader>
    </Screen>
  );
}
