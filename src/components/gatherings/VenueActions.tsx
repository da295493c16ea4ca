import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import { useCalendarExport } from "@/hooks/gatherings/useCalendarExport";
import type { Venue } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";
import { showToast } from "@/stores/toast.store";

import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";

export function VenueActions({ gatheringId, venue }: { gatheringId: string; venue: Venue }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const calendarExport = useCalendarExport(gatheringId);

  function openDirections() {
    getAdapters()
      .system.openDirections(`${venue.address}, ${venue.locality.name}`, venue.pin)
      .catch(() => showToast(t("gatherings.detail.noMapsApp"), "error"));
  }

  return (
    <Row gap="sm" isWrapping>
      <Button
        label={t("gatherings.detail.directions")}
        icon="navigation"
        tone="secondary"
        isCompact
        onPress={openDirections}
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
