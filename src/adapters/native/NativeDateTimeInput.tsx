import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { sizes } from "@/theme/tokens";

import type { DateTimeInputProps } from "../views";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };
const DISPLAY_FORMATS = { date: "EEE d MMMM yyyy", time: "HH:mm" };
/** The day on which a time is picked. Today could be one on which a clock change skips an hour. */
const REFERENCE_DAY = new Date(2001, 0, 15);
const CONTROL_STYLE = { minHeight: sizes.touchTarget, justifyContent: "center" } as const;

export function NativeDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Date | null>(null);
  const date = value ? parse(value, VALUE_FORMATS[mode], REFERENCE_DAY) : null;
  const displayText = date ? format(date, DISPLAY_FORMATS[mode]) : t("common.choose");

  function commitDate(chosenDate: Date) {
    onChange(format(chosenDate, VALUE_FORMATS[mode]));
    setDraft(null);
  }

  function openPicker() {
    Keyboard.dismiss();
    const initialDate = date ?? new Date();
    if (Platform.OS === "ios") {
      setDraft(initialDate);
      return;
    }
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      is24Hour: true,
      onValueChange: (_event, chosenDate) => commitDate(chosenDate),
    });
  }

  return (
    <>
      <SpringPressable
        label={`${label}, ${displayText}`}
        onPress={openPicker}
        style={CONTROL_STYLE}
      >
        <Text color={date ? "text" : "textMuted"}>{displayText}</Text>
      </SpringPressable>
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={draft}
            onValueChange={(_event, chosenDate) => setDraft(chosenDate)}
          />
          <Button label={t("common.done")} onPress={() => commitDate(draft)} />
        </Sheet>
      )}
    </>
  );
}
