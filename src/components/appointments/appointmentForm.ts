import { parse } from "date-fns/parse";
import { t } from "i18next";
import { z } from "zod";

import type { AppointmentKind } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";
import { formatTime } from "@/utils/dates";
import { chosenValueSchema, createTextSchema } from "@/utils/validation";

export const EMPTY_APPOINTMENT_FORM = { date: "", time: "", location: "", note: "" };

/** Reads the date and time in the device's time zone. */
export function createAppointmentSchema(kind: AppointmentKind) {
  return z
    .object({
      date: chosenValueSchema,
      time: chosenValueSchema,
      location:
        kind === "meeting" ? createTextSchema(limits.AppointmentInput.location) : z.string(),
      note: createTextSchema(limits.AppointmentInput.note),
    })
    .transform(({ date, time, location, note }, context) => {
      const start = parse(`${date} ${time}`, "yyyy-MM-dd HH:mm", new Date());
      if (formatTime(start) !== time) {
        const message = t("appointments.editor.skippedTime");
        context.addIssue({ code: "custom", path: ["time"], message });
      }
      return {
        kind,
        startAt: start.toISOString(),
        location: kind === "meeting" ? location : null,
        note,
      };
    });
}
