import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import type { SafetyParams } from "@/navigation/params/safety";
import type { SafetyPlanInput } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";
import { formatDate, formatTime } from "@/utils/dates";
import { getDeviceCountry } from "@/utils/locale";
import { chosenValueSchema, createTextSchema } from "@/utils/validation";

const fieldLimits = limits.SafetyPlanInput;
const DEFAULT_DURATION_HOURS = 2;

export const safetyPlanFormSchema = z.object({
  description: createTextSchema(fieldLimits.description),
  location: createTextSchema(fieldLimits.location),
  startDate: chosenValueSchema,
  startTime: chosenValueSchema,
  checkInTime: chosenValueSchema,
  contactName: createTextSchema(fieldLimits.contactName),
  contactPhone: createTextSchema(fieldLimits.contactPhone),
  memberName: createTextSchema(fieldLimits.memberName),
  localityId: z.number().nullable(),
});

export type SafetyPlanFormValues = z.output<typeof safetyPlanFormSchema>;

type Meeting = NonNullable<SafetyParams["SafetyPlanEditor"]>;

/** The form's dates and times are in the device's time zone. */
export function convertMeetingToFormValues({ who, where, startAt, endAt }: Meeting) {
  return {
    description: who,
    location: where,
    startDate: formatDate(startAt, "yyyy-MM-dd"),
    startTime: formatTime(startAt),
    checkInTime: formatTime(endAt ?? addHours(startAt, DEFAULT_DURATION_HOURS)),
  };
}

export function isCheckInNextDay(startTime: string, checkInTime: string): boolean {
  return checkInTime < startTime;
}

export function convertToPlanInput({
  startDate,
  startTime,
  checkInTime,
  ...values
}: SafetyPlanFormValues): SafetyPlanInput {
  const dayOffset = isCheckInNextDay(startTime, checkInTime) ? 1 : 0;
  return {
    ...values,
    startAt: parseISO(`${startDate}T${startTime}`).toISOString(),
    checkInAt: addDays(parseISO(`${startDate}T${checkInTime}`), dayOffset).toISOString(),
    region: getDeviceCountry() ?? null,
  };
}
