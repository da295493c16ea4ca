import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { limits } from "@/services/generated/limits";

import type { SafetyPlanFormValues } from "./safetyPlanForm";
import { FormTextField } from "../ui/FormFields";
import { Section } from "../ui/Section";

export function ContactFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<SafetyPlanFormValues>();
  return (
    <Section title={t("safety.editor.contact")}>
      <FormTextField
        control={control}
        name="contactName"
        label={t("safety.editor.contactName")}
        limit={limits.SafetyPlanInput.contactName.maxLength}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="contactPhone"
        label={t("safety.editor.contactPhone")}
        hint={t("safety.editor.contactPhoneHint")}
        keyboardType="phone-pad"
        // Autofill would offer the member's own number.
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="memberName"
        label={t("safety.editor.memberName")}
        hint={t("safety.editor.memberNameHint")}
        limit={limits.SafetyPlanInput.memberName.maxLength}
        autoCapitalize="words"
        autoComplete="given-name"
      />
    </Section>
  );
}
