import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { limits } from "@/services/generated/limits";

import { isCheckInNextDay, type SafetyPlanFormValues } from "./safetyPlanForm";
import { FormDateTimeField, FormTextField, FormTimeRange } from "../ui/FormFields";
import { Section } from "../ui/Section";

export function MeetingFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<SafetyPlanFormValues>();
  const [startTime, checkInTime] = useWatch({ control, name: ["startTime", "checkInTime"] });
  return (
    <Section title={t("safety.editor.meeting")}>
      <FormTextField
        control={control}
        name="description"
        label={t("safety.editor.description")}
        placeholder={t("safety.editor.descriptionPlaceholder")}
        limit={limits.SafetyPlanInput.description.maxLength}
        isWrapping
      />
      <FormTextField
        control={control}
        name="location"
        label={t("safety.editor.location")}
        placeholder={t("safety.editor.locationPlaceholder")}
        limit={limits.SafetyPlanInput.location.maxLength}
        isWrapping
      />
      <FormDateTimeField
        control={control}
        name="startDate"
        mode="date"
        label={t("safety.editor.date")}
      />
      <FormTimeRange
        control={control}
        start={{ name: "startTime", label: t("safety.editor.startTime") }}
        end={{
          name: "checkInTime",
          label: t("safety.editor.checkInTime"),
          hint: isCheckInNextDay(startTime, checkInTime) ? t("safety.editor.nextDay") : undefined,
        }}
      />
    </Section>
  );
}
