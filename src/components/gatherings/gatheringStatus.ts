import { t } from "i18next";

import type { GatheringDetail, PublicGathering } from "@/services/generated/api";
import { formatDate, formatForeignTimeZone, formatTime } from "@/utils/dates";

export type GatheringStatus =
  | "cancelled"
  | "ended"
  | "hosting"
  | "invited"
  | "requested"
  | "approved"
  | "checkedIn"
  | "declined"
  | "full"
  | "open";

/** What a gathering means for the viewer. Only "open" and "invited" take a request. */
export function getGatheringStatus({
  state,
  isHost,
  inviteState,
  isInvited,
}: PublicGathering & Partial<GatheringDetail>): GatheringStatus {
  if (state === "cancelled" || state === "ended") return state;
  if (isHost) return "hosting";
  if (inviteState && inviteState !== "withdrawn") return inviteState;
  return isInvited && state === "open" ? "invited" : state;
}

export function isClosed({ state }: PublicGathering): boolean {
  return state === "cancelled" || state === "ended";
}

/** The title is empty when the host has left or is hidden. */
export function getGatheringTitle({ title }: PublicGathering): string {
  return title || t("gatherings.untitled");
}

/** Gives "19:00", or "19:00 Berlin time" in another zone. */
export function formatStartTime({ startAt, timeZone }: PublicGathering): string {
  return [formatTime(startAt, timeZone), formatForeignTimeZone(startAt, timeZone)]
    .filter(Boolean)
    .join(" ");
}

/** Gives "Fri 10 Jul · 19:00". */
export function formatStartDateAndTime(gathering: PublicGathering): string {
  const day = formatDate(gathering.startAt, "EEE d MMM", gathering.timeZone);
  return `${day} · ${formatStartTime(gathering)}`;
}
