import { milliseconds } from "date-fns/milliseconds";
import { t } from "i18next";
import { useMemo } from "react";

import type { SafetyPlanDetail } from "@/services/generated/api";
import type { Reminder } from "@/services/notifications";

import { useSafetyPlan } from "./useSafetyPlan";
import { useReminders } from "../useReminders";

const FINAL_REMINDER_LEAD_MS = milliseconds({ minutes: 2 });

function buildReminders(plan: SafetyPlanDetail | null): Reminder[] {
  if (plan?.state !== "armed") return [];
  const shared = { isUrgent: true, data: { target: "safetyKit" } };
  return [
    {
      ...shared,
      id: "due",
      title: t("safety.reminder.title"),
      body: t("safety.reminder.body"),
      scheduledAt: Date.parse(plan.checkInAt),
    },
    {
      ...shared,
      id: "final",
      title: t("safety.reminder.finalTitle"),
      body: t("safety.reminder.finalBody"),
      scheduledAt: Date.parse(plan.alertAt) - FINAL_REMINDER_LEAD_MS,
    },
  ];
}

/** A queued check-in keeps its reminders: opening the app from one is what sends it. */
export function useSafetyReminders(): void {
  const plan = useSafetyPlan().data;
  const reminders = useMemo(() => (plan === undefined ? undefined : buildReminders(plan)), [plan]);
  useReminders("safety", reminders);
}
