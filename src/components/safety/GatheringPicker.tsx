import { useState } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpcomingGatherings } from "@/hooks/safety/useUpcomingGatherings";
import type { GatheringDetail } from "@/services/generated/api";
import { formatDate } from "@/utils/dates";

import { convertMeetingToFormValues, type SafetyPlanFormValues } from "./safetyPlanForm";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";

/** Fills in the meeting's fields from a gathering in the member's agenda. */
export function GatheringPicker() {
  const { t } = useTranslation();
  const { getValues, reset } = useFormContext<SafetyPlanFormValues>();
  const gatherings = useUpcomingGatherings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectGathering(gathering: GatheringDetail) {
    const { title, host, isHost, venue, neighbourhood, startAt, endAt } = gathering;
    const who =
      host && !isHost
        ? t("safety.editor.gatheringDescription", { title, alias: host.alias })
        : title;
    const where = [venue?.address, neighbourhood].filter(Boolean).join(", ");
    const meetingValues = convertMeetingToFormValues({ who, where, startAt, endAt });
    reset(
      { ...getValues(), ...meetingValues, localityId: venue?.locality.id ?? null },
      { keepDefaultValues: true },
    );
    setIsSheetOpen(false);
  }

  if (gatherings.length === 0) return null;
  return (
    <Card padding="md">
      <ListRow
        icon="calendar"
        title={t("safety.editor.fromAgenda")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("safety.editor.pickerTitle")} onClose={() => setIsSheetOpen(false)}>
          <Card padding="md">
            {gatherings.map((gathering) => (
              <ListRow
                key={gathering.id}
                icon="calendar"
                title={gathering.title}
                subtitle={formatDate(gathering.startAt, "EEE d MMMM · HH:mm")}
                onPress={() => selectGathering(gathering)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </Card>
  );
}
