import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { showDialog } from "@/stores/dialog.store";

/** Asks before the member leaves a form with unsaved changes. Submitting may navigate freely. */
export function useDiscardGuard(
  { isDirty, isSubmitting = false }: { isDirty: boolean; isSubmitting?: boolean },
  textKey: "common.discard" | "voicemail.record.discard" = "common.discard",
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(isDirty && !isSubmitting, ({ data }) =>
    showDialog({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`),
      actions: [
        {
          label: t("common.discard.confirm"),
          tone: "danger",
          onPress: () => navigation.dispatch(data.action),
        },
      ],
      dismissLabel: t(`${textKey}.keep`),
    }),
  );
}
