import type { GatheringDetail } from "@/services/generated/api";

import { useAgenda } from "../gatherings/useGatherings";
import { useServerNow } from "../useServerNow";

/** The gatherings that the member hosts or has a seat at and that are not over, earliest first. */
export function useUpcomingGatherings(): GatheringDetail[] {
  const now = useServerNow();
  const attended = useAgenda("going").data ?? [];
  const hosted = useAgenda("hosting").data ?? [];
  return [...attended, ...hosted]
    .filter(({ venue, state, endAt }) => venue && state !== "cancelled" && Date.parse(endAt) > now)
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
}
