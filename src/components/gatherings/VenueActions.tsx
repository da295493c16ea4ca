import { useTranslation } from "react-i18next";

import { useCalendarExport } from "@/hooks/gatherings/useCalendarExport";
import { openDirections } from "@/services/directions";
import type { Venue } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";

import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";

export function VenueActions({ gatheringId, venue }: { gatheringId: string; venue: Venue }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const calendarExport = useCalendarExport(gatheringId);

  return (
    <Row gap="sm" isWrapping>
      <Button
        label={t("gatherings.detail.directions")}
        icon="navigation"
        tone="secondary"
        isCompact
        onPress={() => openDirections(venue)}
      />
      <Button
        label={t("gatherings.detail.addToCalendar")}
        icon="calendar"
        tone="secondary"
        isCompact
        isDisabled={isOffline}
        isBusy={calendarExport.isPending}
        onPress={() => calendarExport.mutate()}
      />
    </Row>
  );
}
