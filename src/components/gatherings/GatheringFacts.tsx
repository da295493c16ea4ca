import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useServerNow } from "@/hooks/useServerNow";
import type { GatheringDetail, PublicGathering } from "@/services/generated/api";
import { radius, spacing } from "@/theme/tokens";
import { formatDate, formatForeignTimeZone, formatRelativeDay, formatTime } from "@/utils/dates";

import { isClosed } from "./gatheringStatus";
import { VenueActions } from "./VenueActions";
import { VenueMap } from "./VenueMap";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

function SeatMeter({ capacity, availableSeatCount }: PublicGathering) {
  return (
    <View style={styles.meter(capacity)} aria-hidden>
      {Array.from({ length: capacity }, (_, index) => (
        <View key={index} style={styles.seat(index < capacity - availableSeatCount)} />
      ))}
    </View>
  );
}

/** When, where, and how many seats are left. */
export function GatheringFacts({ gathering }: { gathering: GatheringDetail }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { startAt, endAt, timeZone, venue, capacity, state } = gathering;
  const isUpcoming = !isClosed(gathering);
  const fullDate = [
    formatDate(startAt, "EEEE d MMMM yyyy", timeZone),
    formatForeignTimeZone(startAt, timeZone),
  ];

  return (
    <Card>
      <ListRow
        icon="calendar"
        title={`${formatRelativeDay(startAt, now, timeZone)}, ${formatTime(startAt, timeZone)} – ${formatTime(endAt, timeZone)}`}
        subtitle={fullDate.filter(Boolean).join(" · ")}
      />
      {venue && <ListRow icon="map-pin" title={venue.address} subtitle={gathering.neighbourhood} />}
      {!venue && gathering.host && (
        <ListRow
          icon="lock"
          title={gathering.neighbourhood}
          subtitle={
            isUpcoming && gathering.inviteState !== "declined"
              ? t("gatherings.detail.addressHidden")
              : null
          }
        />
      )}
      {venue && isUpcoming && (
        <>
          {venue.arrivalInstructions !== "" && (
            <ListRow
              icon="key"
              title={t("gatherings.detail.arrival")}
              subtitle={venue.arrivalInstructions}
            />
          )}
          <VenueMap pin={venue.pin} centre={venue.locality} />
          {!venue.pin && (
            <Text variant="caption" color="textMuted">
              {t("gatherings.detail.approximateMap")}
            </Text>
          )}
          <VenueActions gatheringId={gathering.id} venue={venue} />
        </>
      )}
      {isUpcoming && (
        <Column gap="sm">
          <ListRow
            icon="users"
            title={t(state === "full" ? "gatherings.detail.full" : "gatherings.detail.seats", {
              available: gathering.availableSeatCount,
              capacity,
            })}
          />
          <SeatMeter {...gathering} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  meter: (capacity: number) => ({ flexDirection: "row", gap: capacity > 20 ? 1 : spacing.xs }),
  seat: (isTaken: boolean) => ({
    flex: 1,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: isTaken ? theme.colors.primary : theme.colors.outline,
  }),
}));
