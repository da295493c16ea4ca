import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";

import type { DateTimeInputProps } from "../views";

interface DateTimeDialogProps extends Pick<DateTimeInputProps, "mode" | "label"> {
  initialDate: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** The library's component reopens Android's dialog when a prop changes, so this opens it once. */
function AndroidDialog({ mode, initialDate, onConfirm, onCancel }: DateTimeDialogProps) {
  const showDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    showDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDialog({ mode, label, initialDate, onConfirm, onCancel }: DateTimeDialogProps) {
  const { t } = useTranslation();
  const [wheelDate, setWheelDate] = useState(initialDate);
  return (
    <Sheet title={label} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={wheelDate}
        onValueChange={(_event, date) => setWheelDate(date)}
      />
      <Button label={t("common.done")} onPress={() => onConfirm(wheelDate)} />
    </Sheet>
  );
}

/** The platform's picker, open while it is rendered. */
export const DateTimeDialog = Platform.OS === "ios" ? IosDialog : AndroidDialog;
