import { useEffect } from "react";

import { getAdapters } from "@/adapters/adapters";
import type { Reminder } from "@/services/notifications";
import { queryClient } from "@/services/queryClient";
import { removeVoicemailDownloadsExcept } from "@/services/voicemailDownloads";
import { endPhoneAway } from "@/stores/phoneAway.store";

import { removeCalendarFile } from "../gatherings/useCalendarExport";
import { useReminders } from "../useReminders";

const NO_REMINDERS: Reminder[] = [];
const RETAINED_QUERY_NAMES: unknown[] = ["account", "safety-plan"];

/**
 * A restricted member has lost every seat and connection, and the queries that would report this
 * are no longer mounted. The safety plan and its reminders continue.
 */
export function useRestrictedAccountCleanup(): void {
  useReminders("gathering", NO_REMINDERS);
  useReminders("appointment", NO_REMINDERS);

  useEffect(() => {
    queryClient.removeQueries({
      predicate: ({ queryKey }) => !RETAINED_QUERY_NAMES.includes(queryKey[0]),
    });
    endPhoneAway();
    removeCalendarFile();
    removeVoicemailDownloadsExcept([]).catch(getAdapters().crashReporter.recordError);
  }, []);
}
