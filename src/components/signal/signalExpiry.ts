import type { NearbySignal } from "@/services/generated/api";

export const EXPIRY_CHECK_INTERVAL_MS = 10_000;

/** The app hides an expired signal itself, since the server's event may never arrive. */
export function isUnexpired(signal: NearbySignal, now: number): boolean {
  return Date.parse(signal.expiresAt) > now;
}
