import { useIsFocused } from "@react-navigation/native";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { sizes } from "@/theme/tokens";

import { DateTimeDialog } from "./DateTimeDialog";
import type { DateTimeInputProps } from "../views";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };
const DISPLAY_FORMATS = { date: "EEE d MMMM yyyy", time: "HH:mm" };
/** The day on which a time is picked. Today could be one on which a clock change skips an hour. */
const REFERENCE_DAY = new Date(2001, 0, 15);
const CONTROL_STYLE = { minHeight: sizes.touchTarget, justifyContent: "center" } as const;

export function NativeDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  // An incoming call takes the focus, and must not open behind the dialog.
  const isFocused = useIsFocused();
  const date = value ? parse(value, VALUE_FORMATS[mode], REFERENCE_DAY) : null;
  const valueLabel = date ? format(date, DISPLAY_FORMATS[mode]) : t("common.choose");

  function startChoosing() {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  function confirmDate(chosenDate: Date) {
    onChange(format(chosenDate, VALUE_FORMATS[mode]));
    setIsChoosing(false);
  }

  return (
    <>
      <SpringPressable
        label={`${label}, ${valueLabel}`}
        onPress={startChoosing}
        style={CONTROL_STYLE}
      >
        <Text color={date ? "text" : "textMuted"}>{valueLabel}</Text>
      </SpringPressable>
      {isChoosing && isFocused && (
        <DateTimeDialog
          mode={mode}
          label={label}
          initialDate={date ?? new Date()}
          onConfirm={confirmDate}
          onCancel={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
