import { useTranslation } from "react-i18next";

import { closeDialog, type DialogAction, useDialogStore } from "@/stores/dialog.store";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

function runAction(action: DialogAction) {
  closeDialog();
  action.onPress();
}

/** Renders what `showDialog` asks for. */
export function DialogHost() {
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  return (
    <Sheet title={dialog.title} onClose={closeDialog}>
      {dialog.message && <Text color="textMuted">{dialog.message}</Text>}
      {dialog.actions.map((action) => (
        <Button
          key={action.label}
          label={action.label}
          tone={action.tone ?? "surface"}
          onPress={() => runAction(action)}
        />
      ))}
      <Button
        label={dialog.dismissLabel ?? t("common.notNow")}
        tone="plainMuted"
        onPress={closeDialog}
      />
    </Sheet>
  );
}
