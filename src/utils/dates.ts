import { tz, tzOffset } from "@date-fns/tz";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { getCalendars } from "expo-localization";
import { t } from "i18next";

type Instant = string | number | Date;

const EVENING_START_HOUR = 17;

const zoneSupport = new Map<string, boolean>();

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

/**
 * Falls back to the device's zone when the OS does not know `timeZone`, where date-fns would throw.
 * Hermes has no zone database of its own, and an older OS lacks names such as Europe/Kyiv.
 */
function getZoneOptions(timeZone: string | undefined) {
  if (!timeZone) return {};
  if (!zoneSupport.has(timeZone)) {
    zoneSupport.set(timeZone, !Number.isNaN(tzOffset(timeZone, new Date())));
  }
  return zoneSupport.get(timeZone) ? { in: tz(timeZone) } : {};
}

/** Without `timeZone`, formats in the device's. */
export function formatDate(instant: Instant, pattern: string, timeZone?: string): string {
  return format(instant, pattern, getZoneOptions(timeZone));
}

export function formatTime(instant: Instant, timeZone?: string): string {
  return formatDate(instant, "HH:mm", timeZone);
}

/** Gives "Today", "Tomorrow", "Saturday" or "Sat 23 January". */
export function formatRelativeDay(instant: Instant, now: number, timeZone?: string): string {
  const dayCount = differenceInCalendarDays(instant, now, getZoneOptions(timeZone));
  if (dayCount === 0) {
    const isEvening = Number(formatDate(instant, "H", timeZone)) >= EVENING_START_HOUR;
    return t(isEvening && new Date(instant).getTime() > now ? "common.tonight" : "common.today");
  }
  if (dayCount === 1) return t("common.tomorrow");
  if (dayCount === -1) return t("common.yesterday");
  return formatDate(instant, dayCount > 0 && dayCount < 7 ? "EEEE" : "EEE d MMMM", timeZone);
}

/** Gives "Berlin time" when the device's clock shows another time at `instant`, otherwise null. */
export function formatForeignTimeZone(instant: Instant, timeZone: string): string | null {
  if (formatDate(instant, "xxx", timeZone) === formatDate(instant, "xxx")) return null;
  const city = timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
  return t("common.cityTime", { city });
}

/** Gives "0:20", "42:18" or "1:14:09". A negative duration is "0:00". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.round(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}
