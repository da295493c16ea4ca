import { t } from "i18next";
import { z } from "zod";

import { countCodePoints } from "./text";

/** Takes a field of the generated `limits`, so that the form and the server share one rule. */
export function createTextSchema({
  minLength,
  maxLength,
}: {
  minLength: number;
  maxLength: number;
}) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) >= minLength, {
      error: () =>
        minLength === 1
          ? t("common.validation.required")
          : t("common.validation.tooShort", { minLength }),
    })
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: () => t("common.validation.tooLong", { maxLength }),
    });
}

/** For a date or time field, which is empty until the member chooses. */
export const chosenValueSchema = z
  .string()
  .min(1, { error: () => t("common.validation.notChosen") });
