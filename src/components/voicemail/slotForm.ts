import { t } from "i18next";
import { z } from "zod";

import type { WeeklySlot } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";
import { chosenValueSchema } from "@/utils/validation";

import { formatMinuteOfDay, parseMinuteOfDay, type SlotGroup } from "./weeklySlots";

const DEFAULT_GROUP: SlotGroup = { weekdays: [], startMin: 18 * 60, endMin: 21 * 60 };
const MAX_SLOT_COUNT = limits.WeeklySlotsInput.slots.maxItems;

/** `otherSlotCount` is the number of slots that the form leaves as they are. */
export function createSlotFormSchema(otherSlotCount: number) {
  return z.object({
    weekdays: z
      .array(z.number())
      .min(1, t("voicemail.availability.chooseDay"))
      .max(
        MAX_SLOT_COUNT - otherSlotCount,
        t("voicemail.availability.tooManySlots", { maxCount: MAX_SLOT_COUNT }),
      ),
    start: chosenValueSchema,
    end: chosenValueSchema,
  });
}

export type SlotFormValues = z.output<ReturnType<typeof createSlotFormSchema>>;

export function convertGroupToFormValues({
  weekdays,
  startMin,
  endMin,
} = DEFAULT_GROUP): SlotFormValues {
  return { weekdays, start: formatMinuteOfDay(startMin), end: formatMinuteOfDay(endMin) };
}

export function convertToSlots({ weekdays, start, end }: SlotFormValues): WeeklySlot[] {
  const range = { startMin: parseMinuteOfDay(start), endMin: parseMinuteOfDay(end) };
  return weekdays.map((weekday) => ({ weekday, ...range }));
}
