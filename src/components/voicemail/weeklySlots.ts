import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { t } from "i18next";

import type { WeeklySlot } from "@/services/generated/api";

export const MINUTES_PER_DAY = 24 * 60;
/** In display order. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const REFERENCE_SUNDAY = new Date(2023, 0, 1);

type MinuteRange = Pick<WeeklySlot, "startMin" | "endMin">;

/** The slots that share a start and an end, which the editor changes together. */
export interface SlotGroup extends MinuteRange {
  weekdays: number[];
}

export function formatWeekday(weekday: number, pattern: "EEEE" | "EEE" | "EEEEE"): string {
  return format(addDays(REFERENCE_SUNDAY, weekday), pattern);
}

/** Gives "HH:mm". */
export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60) % 24, minute % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function isOvernight({ startMin, endMin }: MinuteRange): boolean {
  return endMin <= startMin;
}

export function hasSameRange(first: MinuteRange, second: MinuteRange): boolean {
  return first.startMin === second.startMin && first.endMin === second.endMin;
}

export function formatRange(range: MinuteRange): string {
  const start = formatMinuteOfDay(range.startMin);
  const end = formatMinuteOfDay(range.endMin);
  if (range.startMin === 0 && start === end) return t("voicemail.availability.allDay");
  const key = isOvernight(range) ? "overnightRange" : "range";
  return t(`voicemail.availability.${key}`, { start, end });
}

export function groupSlots(slots: WeeklySlot[]): SlotGroup[] {
  return slots
    .filter((slot, index) => slots.findIndex((other) => hasSameRange(slot, other)) === index)
    .map(({ startMin, endMin }) => ({
      startMin,
      endMin,
      weekdays: WEEKDAYS.filter((weekday) =>
        slots.some((slot) => slot.weekday === weekday && hasSameRange(slot, { startMin, endMin })),
      ),
    }))
    .sort((first, second) => first.startMin - second.startMin || first.endMin - second.endMin);
}

/** Returns the ranges that fall on `weekday`. An overnight slot is split at midnight. */
export function listDayRanges(slots: WeeklySlot[], weekday: number): MinuteRange[] {
  return slots.flatMap((slot) => {
    const { startMin, endMin } = slot;
    if (slot.weekday === weekday) {
      return [{ startMin, endMin: isOvernight(slot) ? MINUTES_PER_DAY : endMin }];
    }
    const isPreviousDay = (slot.weekday + 1) % WEEKDAYS.length === weekday;
    return isPreviousDay && isOvernight(slot) && endMin > 0 ? [{ startMin: 0, endMin }] : [];
  });
}
