import { type Control, type FieldValues, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useConnectivityStore } from "@/stores/connectivity.store";

import { Button } from "./Button";
import { FormError } from "./FormFields";
import type { IconName } from "./Icon";
import { Text } from "./Text";

interface SubmitButtonProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  icon?: IconName;
  /** Also points to field errors, which may be scrolled out of sight. */
  isLongForm?: boolean;
  /** Disables the button, and is shown under it. */
  disabledReason?: string;
  onPress: () => void;
}

/**
 * The end of a form that goes to the server: its error, and its button. The button is disabled
 * without a network, and stays usable after a request that got no reply.
 */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  isLongForm,
  disabledReason,
  ...buttonProps
}: SubmitButtonProps<Values, Output>) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control });
  const hasNetwork = useConnectivityStore((state) => state.hasNetwork);
  const reason = hasNetwork ? disabledReason : t("common.offline.actionDisabled");
  return (
    <>
      <FormError control={control} isLongForm={isLongForm} />
      <Button isBusy={isSubmitting} isDisabled={reason !== undefined} {...buttonProps} />
      {reason && (
        <Text variant="caption" color="textMuted" align="center">
          {reason}
        </Text>
      )}
    </>
  );
}
