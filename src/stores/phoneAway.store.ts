import { useMuteStore } from "./mute.store";
import { createPersistedStore } from "./persistence";

/** A copy of what the mode's screen shows, so that it needs no network. */
export interface PhoneAwaySession {
  title: string;
  endAt: string;
  timeZone: string;
  emergencyNumber: string | null;
}

export const usePhoneAwayStore = createPersistedStore<{ session: PhoneAwaySession | null }>(
  "phone-away",
  { session: null },
);

export function startPhoneAway(session: PhoneAwaySession): void {
  usePhoneAwayStore.setState({ session });
  useMuteStore.setState({ mutedUntil: Date.parse(session.endAt) });
}

export function endPhoneAway(): void {
  usePhoneAwayStore.setState({ session: null });
  useMuteStore.setState({ mutedUntil: 0 });
}
