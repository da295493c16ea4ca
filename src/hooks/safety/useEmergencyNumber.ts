import { useAreaStore } from "@/stores/area.store";
import { usePhoneAwayStore } from "@/stores/phoneAway.store";

import { useUpcomingGatherings } from "./useUpcomingGatherings";
import { useServerNow } from "../useServerNow";

/** Most mobile networks route 112 to the local emergency service. */
const DEFAULT_EMERGENCY_NUMBER = "112";

/** Reads only what is on the device: the current gathering's number, else the area's, else 112. */
export function useEmergencyNumber(): string {
  const now = useServerNow();
  const phoneAwayNumber = usePhoneAwayStore((state) => state.session?.emergencyNumber);
  const areaNumber = useAreaStore((state) => state.area?.locality.emergencyNumber);
  const currentGathering = useUpcomingGatherings().find(
    ({ startAt }) => Date.parse(startAt) <= now,
  );
  return (
    phoneAwayNumber ??
    currentGathering?.venue?.locality.emergencyNumber ??
    areaNumber ??
    DEFAULT_EMERGENCY_NUMBER
  );
}
