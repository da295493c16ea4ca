import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCalendarExport } from "@/hooks/gatherings/useCalendarExport";
import { openDirections } from "@/services/directions";
import type { Venue } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";

import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";

/** The buttons fill their line, whether they share one or wrap. */
const GROW = { flexGrow: 1 };

export function VenueActions({ gatheringId, venue }: { gatheringId: string; venue: Venue }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const calendarExport = useCalendarExport(gatheringId);

  return (
    <Row gap="sm" isWrapping>
      <View style={GROW}>
        <Button
          label={t("gatherings.detail.directions")}
          icon="navigation"
          tone="secondary"
          isCompact
          onPress={() => openDirections(venue)}
        />
      </View>
      <View style={GROW}>
        <Button
          label={t("gatherings.detail.addToCalendar")}
          icon="calendar"
          tone="secondary"
          isCompact
          isDisabled={isOffline}
          isBusy={calendarExport.isPending}
          onPress={() => calendarExport.mutate()}
        />
      </View>
    </Row>
  );
}
