import { t } from "i18next";
import { z } from "zod";

import {
  type GatheringDetail,
  type GatheringInput,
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
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  capacity: z.number(),
  // An empty line is allowed here, and dropped on submit.
  rules: z.array(z.object({ text: createTextSchema({ ...fieldLimits.rules, minLength: 0 }) })),
  phonesAwaySuggested: z.boolean(),
  visibility: z.enum(gatheringVisibilityValues),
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
    pin: null,
    capacity: DEFAULT_CAPACITY,
    rules: [{ text: "" }],
    phonesAwaySuggested: true,
    visibility: "public",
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
    pin: venue?.pin ?? null,
    capacity,
    rules: gathering.rules.map((text) => ({ text })),
    phonesAwaySuggested,
    visibility,
  };
}

export function convertToInput({
  locality,
  rules,
  ...values
}: z.output<typeof gatheringFormSchema>): GatheringInput {
  return {
    ...values,
    localityId: locality.id,
    rules: rules.map(({ text }) => text).filter(Boolean),
  };
}
