import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";

import type { PublicGathering } from "@/services/generated/api";

const CHECK_IN_LEAD_TIME_MS = hoursToMilliseconds(1);
const ATTENDEE_SELECTION_PERIOD_MS = hoursToMilliseconds(7 * 24);

export type AttendancePhase = "upcoming" | "checkInOpen" | "selectionOpen" | "archived";

export function getAttendancePhase(
  { startAt, endAt }: PublicGathering,
  now: number,
): AttendancePhase {
  if (now < Date.parse(startAt) - CHECK_IN_LEAD_TIME_MS) return "upcoming";
  if (now < Date.parse(endAt)) return "checkInOpen";
  return now < Date.parse(endAt) + ATTENDEE_SELECTION_PERIOD_MS ? "selectionOpen" : "archived";
}

export function isSeated({ inviteState }: PublicGathering): boolean {
  return inviteState === "approved" || inviteState === "checkedIn";
}

/** The host counts as checked in. */
export function isAttendee({ isHost, inviteState }: PublicGathering): boolean {
  return isHost || inviteState === "checkedIn";
}
