import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useServerNow } from "@/hooks/useServerNow";
import type { GatheringDetail } from "@/services/generated/api";

import { getAttendancePhase, isAttendee, isSeated } from "./attendance";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";

/** Links to what a gathering offers on the day and afterwards. */
export function AttendanceSection({ gathering }: { gathering: GatheringDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = getAttendancePhase(gathering, useServerNow());
  const { id: gatheringId, host, venue, startAt, endAt } = gathering;
  const hasEnded = phase === "selectionOpen" || phase === "archived";
  const safetyPlan =
    isSeated(gathering) && !hasEnded && host && venue
      ? {
          who: t("gatherings.attendance.safetyPlanWho", { alias: host.alias }),
          where: venue.address,
          startAt,
          endAt,
        }
      : null;
  if (gathering.state === "cancelled" || (phase === "upcoming" && !safetyPlan)) return null;

  return (
    <Card>
      {phase === "checkInOpen" && isAttendee(gathering) && (
        <ListRow
          icon="moon"
          tone="warning"
          title={t("gatherings.attendance.phoneAway")}
          onPress={() => navigation.navigate("PhoneAwayOffer", { gatheringId })}
        />
      )}
      {phase !== "upcoming" && (
        <ListRow
          icon="image"
          title={t("gatherings.attendance.album")}
          onPress={() => navigation.navigate("Album", { gatheringId })}
        />
      )}
      {phase === "selectionOpen" && isAttendee(gathering) && (
        <ListRow
          icon="heart"
          title={t("gatherings.attendance.attendeeSelection")}
          onPress={() => navigation.navigate("AttendeeSelection", { gatheringId })}
        />
      )}
      {safetyPlan && (
        <ListRow
          icon="shield"
          title={t("gatherings.attendance.safetyPlan")}
          onPress={() => navigation.navigate("SafetyPlanEditor", safetyPlan)}
        />
      )}
    </Card>
  );
}
