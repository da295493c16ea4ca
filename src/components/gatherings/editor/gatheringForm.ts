import { t } from "i18next";
import { z } from "zod";

import {
  type GatheringDetail,
  type GatheringDuplicateInput,
  gatheringTypeValues,
  gatheringVisibilityValues,
  type Locality,
} from "@/services/generated/api";
import { limits } from "@/services/generated/limits";
import { formatDate, formatTime } from "@/utils/dates";
import { chosenValueSchema, createTextSchema } from "@/utils/validation";

const fieldLimits = limits.GatheringInput;
const DEFAULT_CAPACITY = 8;

export const gatheringFormSchema = z.object({
  title: createTextSchema(fieldLimits.title),
  type: z.enum(gatheringTypeValues),
  description: createTextSchema(fieldLimits.description),
  startDate: chosenValueSchema,
  startTime: chosenValueSchema,
  endTime: chosenValueSchema,
  locality: z.custom<Locality | null>().transform((locality, context) => {
    if (locality) return locality;
    context.addIssue(t("common.validation.notChosen"));
    return z.NEVER;
  }),
  neighbourhood: createTextSchema(fieldLimits.neighbourhood),
  address: createTextSchema(fieldLimits.address),
  arrivalInstructions: createTextSchema(fieldLimits.arrivalInstructions),
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  capacity: z.number(),
  // An empty line is allowed here, and dropped on submit.
  rules: z.array(z.object({ text: createTextSchema({ ...fieldLimits.rules, minLength: 0 }) })),
  phonesAwaySuggested: z.boolean(),
  visibility: z.enum(gatheringVisibilityValues),
  invitesPastGuests: z.boolean(),
});

export type GatheringFormValues = z.input<typeof gatheringFormSchema>;

export function createEmptyValues(locality: Locality | null): GatheringFormValues {
  return {
    title: "",
    type: "dinner",
    description: "",
    startDate: "",
    startTime: "19:00",
    endTime: "22:00",
    locality,
    neighbourhood: locality?.name ?? "",
    address: "",
    arrivalInstructions: "",
    pin: null,
    capacity: DEFAULT_CAPACITY,
    rules: [{ text: "" }],
    phonesAwaySuggested: true,
    visibility: "public",
    invitesPastGuests: false,
  };
}

export function convertToFormValues(gathering: GatheringDetail): GatheringFormValues {
  const {
    title,
    type,
    description,
    startAt,
    endAt,
    timeZone,
    neighbourhood,
    venue,
    capacity,
    phonesAwaySuggested,
    visibility,
  } = gathering;
  return {
    title,
    type,
    description,
    startDate: formatDate(startAt, "yyyy-MM-dd", timeZone),
    startTime: formatTime(startAt, timeZone),
    endTime: formatTime(endAt, timeZone),
    locality: venue?.locality ?? null,
    neighbourhood,
    address: venue?.address ?? "",
    arrivalInstructions: venue?.arrivalInstructions ?? "",
    pin: venue?.pin ?? null,
    capacity,
    rules: gathering.rules.map((text) => ({ text })),
    phonesAwaySuggested,
    visibility,
    invitesPastGuests: false,
  };
}

/** Copies everything but the date, which the host must choose. */
export function createDuplicateValues(source: GatheringDetail): GatheringFormValues {
  return { ...convertToFormValues(source), startDate: "", invitesPastGuests: true };
}

export function convertToInput({
  locality,
  rules,
  invitesPastGuests,
  ...values
}: z.output<typeof gatheringFormSchema>): GatheringDuplicateInput {
  const ruleTexts = rules.map(({ text }) => text).filter(Boolean);
  return { gathering: { ...values, localityId: locality.id, rules: ruleTexts }, invitesPastGuests };
}
