import { useNavigation } from "@react-navigation/native";
import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";
import { t } from "i18next";
import { useEffect, useMemo } from "react";

import { removeCalendarFile } from "@/hooks/gatherings/useCalendarExport";
import { useAgenda } from "@/hooks/gatherings/useGatherings";
import { useReminders } from "@/hooks/useReminders";
import type { PublicGathering } from "@/services/generated/api";
import type { Reminder } from "@/services/notifications";
import { useInviteLinkStore } from "@/stores/inviteLink.store";

import { isSeated } from "./attendance";
import { formatStartTime, getGatheringTitle } from "./gatheringStatus";

const REMINDER_LEAD_TIME_MS = hoursToMilliseconds(2);

function createReminder(gathering: PublicGathering): Reminder {
  return {
    id: gathering.id,
    title: getGatheringTitle(gathering),
    body: t("gatherings.reminder", { time: formatStartTime(gathering) }),
    data: { target: "gathering", targetId: gathering.id },
    scheduledAt: Date.parse(gathering.startAt) - REMINDER_LEAD_TIME_MS,
  };
}

/** Keeps a reminder for each of the member's seats, and opens a pending invite link. */
export function GatheringHost() {
  const navigation = useNavigation();
  const agenda = useAgenda("going").data;
  const reminders = useMemo(() => agenda?.filter(isSeated).map(createReminder), [agenda]);
  const pendingCode = useInviteLinkStore((state) => state.pendingCode);

  useReminders("gathering", reminders);

  // The exported calendar file holds an address, which must not outlast its seat.
  const seatedIds = reminders?.map(({ id }) => id).join();
  useEffect(() => removeCalendarFile(), [seatedIds]);

  useEffect(() => {
    if (!pendingCode) return;
    navigation.navigate("InviteCode", { code: pendingCode });
    useInviteLinkStore.setState({ pendingCode: null });
  }, [navigation, pendingCode]);

  return null;
}
