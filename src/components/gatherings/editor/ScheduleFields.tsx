import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useServerNow } from "@/hooks/useServerNow";
import { formatForeignTimeZone } from "@/utils/dates";

import type { GatheringFormValues } from "./gatheringForm";
import { Callout } from "../../ui/Callout";
import { FormTimeRange, FormDateTimeField } from "../../ui/FormFields";
import { Section } from "../../ui/Section";

export function ScheduleFields() {
  const { t } = useTranslation();
  const now = useServerNow();
  const { control } = useFormContext<GatheringFormValues>();
  const [startTime, endTime, locality] = useWatch({
    control,
    name: ["startTime", "endTime", "locality"],
  });
  const timeZone = locality && formatForeignTimeZone(now, locality.timeZone);
  return (
    <Section title={t("gatherings.editor.when")}>
      <FormDateTimeField
        control={control}
        name="startDate"
        mode="date"
        label={t("gatherings.editor.date")}
      />
      <FormTimeRange
        control={control}
        start={{ name: "startTime", label: t("gatherings.editor.startTime") }}
        end={{
          name: "endTime",
          label: t("gatherings.editor.endTime"),
          hint: endTime <= startTime ? t("gatherings.editor.nextDay") : undefined,
        }}
      />
      {timeZone && <Callout icon="globe" message={t("gatherings.editor.timeZone", { timeZone })} />}
    </Section>
  );
}
