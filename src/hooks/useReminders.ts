import { useEffect } from "react";

import { getAdapters } from "@/adapters/adapters";
import { type Reminder, replaceReminders } from "@/services/notifications";
import { useClockStore } from "@/stores/clock.store";
import { useMuteStore } from "@/stores/mute.store";

/** Keeps a group's scheduled reminders equal to the memoized `reminders`, once they have loaded. */
export function useReminders(group: string, reminders: Reminder[] | undefined): void {
  const mutedUntil = useMuteStore((state) => state.mutedUntil);
  const clockOffsetMs = useClockStore((state) => state.offsetMs);

  useEffect(() => {
    if (reminders)
      replaceReminders(group, reminders).catch(getAdapters().crashReporter.recordError);
  }, [group, reminders, mutedUntil, clockOffsetMs]);
}
