import { milliseconds } from "date-fns/milliseconds";
import { t } from "i18next";
import { useMemo } from "react";

import { useAppointments } from "@/hooks/appointments/useAppointments";
import { useReminders } from "@/hooks/useReminders";
import type { AppointmentDetail } from "@/services/generated/api";
import type { Reminder } from "@/services/notifications";
import { formatTime } from "@/utils/dates";

const LEAD_TIMES_MS = { call: milliseconds({ minutes: 5 }), meeting: milliseconds({ hours: 1 }) };

function createReminder(appointment: AppointmentDetail): Reminder {
  const { id, kind, startAt, otherMember, connectionId } = appointment;
  return {
    id,
    title: t(`appointments.reminder.title.${kind}`),
    body: t(`appointments.reminder.body.${kind}`, {
      alias: otherMember.alias,
      time: formatTime(startAt),
    }),
    data: { target: "connection", targetId: connectionId },
    scheduledAt: Date.parse(startAt) - LEAD_TIMES_MS[kind],
  };
}

/** Keeps one local reminder scheduled for each accepted appointment. */
export function AppointmentReminders() {
  const { data: appointments } = useAppointments();
  const reminders = useMemo(
    () => appointments?.filter(({ state }) => state === "accepted").map(createReminder),
    [appointments],
  );
  useReminders("appointment", reminders);
  return null;
}
