import { zodResolver } from "@hookform/resolvers/zod";
import { t as translate } from "i18next";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormTimeRange, FormError } from "@/components/ui/FormFields";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useReplaceWeeklySlots } from "@/hooks/voicemail/useAvailability";
import { describeError } from "@/services/errors";
import type { WeeklySlot } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";
import { toggleItem } from "@/utils/arrays";
import { chosenValueSchema } from "@/utils/validation";

import {
  formatMinuteOfDay,
  formatWeekday,
  hasSameRange,
  parseMinuteOfDay,
  type SlotGroup,
  WEEKDAYS,
} from "./weeklySlots";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { FieldError } from "../ui/Field";
import { Section } from "../ui/Section";
import { Sheet } from "../ui/Sheet";
import { Row } from "../ui/Stack";

const DEFAULT_GROUP: SlotGroup = { weekdays: [], startMin: 18 * 60, endMin: 21 * 60 };
const MAX_SLOT_COUNT = limits.WeeklySlotsInput.slots.maxItems;

function createFormSchema(otherSlotCount: number) {
  return z.object({
    weekdays: z
      .array(z.number())
      .min(1, translate("voicemail.availability.chooseDay"))
      .max(
        MAX_SLOT_COUNT - otherSlotCount,
        translate("voicemail.availability.tooManySlots", { maxCount: MAX_SLOT_COUNT }),
      ),
    start: chosenValueSchema,
    end: chosenValueSchema,
  });
}

interface SlotSheetProps {
  slots: WeeklySlot[];
  /** The part of `slots` to change. Without it the sheet adds slots. */
  group?: SlotGroup;
  onClose: () => void;
}

export function SlotSheet({ slots, group, onClose }: SlotSheetProps) {
  const { t } = useTranslation();
  const replaceSlots = useReplaceWeeklySlots();
  const otherSlots = slots.filter((slot) => !group || !hasSameRange(slot, group));
  const initialGroup = group ?? DEFAULT_GROUP;
  const form = useForm({
    resolver: zodResolver(createFormSchema(otherSlots.length)),
    defaultValues: {
      weekdays: initialGroup.weekdays,
      start: formatMinuteOfDay(initialGroup.startMin),
      end: formatMinuteOfDay(initialGroup.endMin),
    },
  });
  const { control } = form;
  const days = useController({ control, name: "weekdays" });
  const [start, end] = useWatch({ control, name: ["start", "end"] });

  const submit = useFormSubmit(form, async (values) => {
    const newSlots = values.weekdays.map((weekday) => ({
      weekday,
      startMin: parseMinuteOfDay(values.start),
      endMin: parseMinuteOfDay(values.end),
    }));
    await replaceSlots.mutateAsync([...otherSlots, ...newSlots]);
    onClose();
  });

  function removeGroup() {
    replaceSlots.mutate(otherSlots, {
      onSuccess: onClose,
      onError: (error) => form.setError("root", { message: describeError(error) }),
    });
  }

  return (
    <Sheet title={t(`voicemail.availability.${group ? "editSlot" : "add"}`)} onClose={onClose}>
      <Section title={t("voicemail.availability.days")}>
        <Row gap="sm" isWrapping>
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              label={formatWeekday(weekday, "EEE")}
              accessibilityLabel={formatWeekday(weekday, "EEEE")}
              isSelected={days.field.value.includes(weekday)}
              onPress={() => days.field.onChange(toggleItem(days.field.value, weekday))}
            />
          ))}
        </Row>
        <FieldError message={days.fieldState.error?.message} />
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
      <FormError control={control} />
      <Button
        label={t("voicemail.availability.saveSlot")}
        isBusy={replaceSlots.isPending}
        onPress={submit}
      />
      {group && (
        <Button
          label={t("voicemail.availability.removeSlot")}
          tone="danger"
          isDisabled={replaceSlots.isPending}
          onPress={removeGroup}
        />
      )}
    </Sheet>
  );
}
