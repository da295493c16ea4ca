import { t } from "i18next";

import type { PublicGathering } from "@/services/generated/api";
import { formatForeignTimeZone, formatTime } from "@/utils/dates";

export type GatheringStatus =
  | "cancelled"
  | "ended"
  | "hosting"
  | "requested"
  | "approved"
  | "checkedIn"
  | "declined"
  | "full"
  | "open";

/** What a gathering means for the viewer. Only "open" takes a request. */
export function getGatheringStatus({
  state,
  isHost,
  inviteState,
}: PublicGathering): GatheringStatus {
  if (state === "cancelled" || state === "ended") return state;
  if (isHost) return "hosting";
  return inviteState && inviteState !== "withdrawn" ? inviteState : state;
}

export function isClosed({ state }: PublicGathering): boolean {
  return state === "cancelled" || state === "ended";
}

/** The title is empty when the host has left or is hidden. */
export function getGatheringTitle({ title }: PublicGathering): string {
  return title || t("gatherings.untitled");
}

export function formatStartTime({ startAt, timeZone }: PublicGathering): string {
  return [formatTime(startAt, timeZone), formatForeignTimeZone(startAt, timeZone)]
    .filter(Boolean)
    .join(" ");
}
