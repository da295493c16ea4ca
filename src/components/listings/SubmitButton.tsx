import { useTranslation } from "react-i18next";

import { useConnectivityStore } from "@/stores/connectivity.store";

import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

interface SubmitButtonProps {
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

/** Disabled, with the reason, without a network. After a failed request it stays usable. */
export function SubmitButton(props: SubmitButtonProps) {
  const { t } = useTranslation();
  const hasNetwork = useConnectivityStore((state) => state.hasNetwork);
  return (
    <>
      <Button isDisabled={!hasNetwork} {...props} />
      {!hasNetwork && (
        <Text variant="caption" color="textMuted" align="center">
          {t("common.offline.actionDisabled")}
        </Text>
      )}
    </>
  );
}
