import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { WeeklySlot } from "@/services/generated/api";
import { toggleMembership } from "@/utils/arrays";

import { convertToSlots, type SlotFormValues } from "./slotForm";
import { WeekChart } from "./WeekChart";
import { formatWeekday, WEEKDAYS } from "./weeklySlots";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { FieldError } from "../ui/Field";
import { FormTimeRange } from "../ui/FormFields";
import { Section } from "../ui/Section";
import { Row } from "../ui/Stack";

interface SlotFieldsProps {
  control: Control<SlotFormValues>;
  /** The slots that the form leaves as they are, for the preview of the week. */
  otherSlots: WeeklySlot[];
}

export function SlotFields({ control, otherSlots }: SlotFieldsProps) {
  const { t } = useTranslation();
  const { field: weekdays, fieldState } = useController({ control, name: "weekdays" });
  const [start, end] = useWatch({ control, name: ["start", "end"] });
  const editedSlots = convertToSlots({ weekdays: weekdays.value, start, end });
  return (
    <>
      <Section title={t("voicemail.availability.days")}>
        <Row gap="sm" isWrapping>
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              label={formatWeekday(weekday, "EEE")}
              accessibilityLabel={formatWeekday(weekday, "EEEE")}
              isSelected={weekdays.value.includes(weekday)}
              onPress={() => weekdays.onChange(toggleMembership(weekdays.value, weekday))}
            />
          ))}
        </Row>
        <FieldError message={fieldState.error?.message} />
      </Section>
      <FormTimeRange
        control={control}
        start={{ name: "start", label: t("voicemail.availability.start") }}
        end={{
          name: "end",
          label: t("voicemail.availability.end"),
          hint: end <= start ? t("voicemail.availability.nextDay") : undefined,
        }}
      />
      <Section title={t("voicemail.availability.preview")}>
        <Card>
          <WeekChart slots={[...otherSlots, ...editedSlots]} />
        </Card>
      </Section>
    </>
  );
}
