import { t } from "i18next";
import { z } from "zod";

import { interestValues } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";
import { createTextSchema } from "@/utils/validation";

const { alias, bio, interests, publicInterests } = limits.ProfileInput;
const interestCountError = { error: () => t("profile.form.interestCount", interests) };

export const profileFormSchema = z.object({
  alias: createTextSchema(alias),
  bio: createTextSchema(bio),
  interests: z
    .array(z.enum(interestValues))
    .min(interests.minItems, interestCountError)
    .max(interests.maxItems, interestCountError),
  publicInterests: z
    .array(z.enum(interestValues))
    .length(publicInterests.maxItems, { error: () => t("profile.form.publicInterestCount") }),
});
