import type { GatheringDetail } from "@/services/generated/api";

import { useMuteStore } from "./mute.store";
import { createPersistedStore } from "./persistence";

/** A copy of what the mode's screen shows, so that it needs no network. */
export interface PhoneAwaySession {
  gatheringId: string;
  title: string;
  endAt: string;
  timeZone: string;
  emergencyNumber: string | null;
}

export const usePhoneAwayStore = createPersistedStore<{ session: PhoneAwaySession | null }>(
  "phone-away",
  { session: null },
);

export function createPhoneAwaySession(gathering: GatheringDetail): PhoneAwaySession {
  const { id, title, endAt, timeZone, venue } = gathering;
  const emergencyNumber = venue?.locality.emergencyNumber ?? null;
  return { gatheringId: id, title, endAt, timeZone, emergencyNumber };
}

export function startPhoneAway(session: PhoneAwaySession): void {
  usePhoneAwayStore.setState({ session });
  useMuteStore.setState({ mutedUntil: Date.parse(session.endAt) });
}

export function endPhoneAway(): void {
  usePhoneAwayStore.setState({ session: null });
  useMuteStore.setState({ mutedUntil: 0 });
}
