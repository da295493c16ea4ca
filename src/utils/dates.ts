import { tz } from "@date-fns/tz";
import { differenceInCalendarDays, format } from "date-fns";
import { getCalendars } from "expo-localization";
import { t } from "i18next";

type Instant = string | number | Date;

const EVENING_START_HOUR = 17;

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

/** Without `timeZone`, formats in the device's. */
export function formatDate(instant: Instant, pattern: string, timeZone?: string): string {
  return format(instant, pattern, { in: timeZone ? tz(timeZone) : undefined });
}

export function formatTime(instant: Instant, timeZone?: string): string {
  return formatDate(instant, "HH:mm", timeZone);
}

/** Gives "Today", "Tomorrow", "Saturday" or "Sat 23 January". */
export function formatRelativeDay(instant: Instant, now: number, timeZone?: string): string {
  const dayCount = differenceInCalendarDays(instant, now, {
    in: timeZone ? tz(timeZone) : undefined,
  });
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
