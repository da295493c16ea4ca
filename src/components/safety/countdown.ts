import { milliseconds } from "date-fns/milliseconds";
import { t } from "i18next";

import type { SafetyPlanDetail } from "@/services/generated/api";
import { formatDate, formatDuration, formatTime } from "@/utils/dates";

const DAY_MS = milliseconds({ days: 1 });

export const COUNTDOWN_INTERVAL_MS = 1000;

/** Counts down to `checkInAt`, and from then on to `alertAt`. */
export function getCountdown(plan: SafetyPlanDetail, now: number) {
  const isDue = now >= Date.parse(plan.checkInAt);
  const startTime = Date.parse(isDue ? plan.checkInAt : plan.createdAt);
  const endTime = Date.parse(isDue ? plan.alertAt : plan.checkInAt);
  const remainingMs = Math.max(0, endTime - now);
  const dayCount = Math.floor(remainingMs / DAY_MS);
  return {
    isDue,
    fraction: Math.min(1, remainingMs / (endTime - startTime)),
    text: dayCount >= 2 ? t("safety.timer.days", { count: dayCount }) : formatDuration(remainingMs),
  };
}

/** Gives "21:10", or "21:10 on Sat 16 Jan" for another day than that of `now`. */
export function formatPlanTime(instant: string, now: number): string {
  const time = formatTime(instant);
  const day = formatDate(instant, "EEE d MMM");
  return day === formatDate(now, "EEE d MMM") ? time : t("safety.timeOnDay", { time, day });
}
