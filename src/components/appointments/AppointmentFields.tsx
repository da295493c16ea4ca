import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { AppointmentKind } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";

import type { EMPTY_APPOINTMENT_FORM } from "./appointmentForm";
import { FormDateTimeField, FormTextField } from "../ui/FormFields";

export function AppointmentFields({ kind }: { kind: AppointmentKind }) {
  const { t } = useTranslation();
  const { control } = useFormContext<typeof EMPTY_APPOINTMENT_FORM>();
  return (
    <>
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t("appointments.editor.date")}
      />
      <FormDateTimeField
        control={control}
        name="time"
        mode="time"
        label={t("appointments.editor.time")}
      />
      {kind === "meeting" && (
        <FormTextField
          control={control}
          name="location"
          label={t("appointments.editor.location")}
          hint={t("appointments.editor.locationHint")}
          limit={limits.AppointmentInput.location.maxLength}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t("appointments.editor.note")}
        limit={limits.AppointmentInput.note.maxLength}
        variant="prose"
        multiline
      />
    </>
  );
}
