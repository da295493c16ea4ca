import { createPersistedStore } from "./persistence";

/** Ignores the jitter of network latency, so that reminders are not rescheduled for it. */
const MIN_CORRECTION_MS = 2000;

/** The server's clock minus the device's. */
export const useClockStore = createPersistedStore("clock", { offsetMs: 0 });

export function synchronizeClock(serverTime: string): void {
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - useClockStore.getState().offsetMs) > MIN_CORRECTION_MS) {
    useClockStore.setState({ offsetMs });
  }
}

export function getServerNow(): number {
  return Date.now() + useClockStore.getState().offsetMs;
}
