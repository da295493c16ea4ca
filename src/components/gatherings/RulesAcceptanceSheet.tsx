import { useTranslation } from "react-i18next";

import { useAcceptRules } from "@/hooks/gatherings/useGatheringActions";
import { useRulesCheckbox } from "@/hooks/gatherings/useRulesCheckbox";
import { describeError } from "@/services/errors";
import type { PublicGathering } from "@/services/generated/api";

import { HouseRules } from "./HouseRules";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Checkbox } from "../ui/Checkbox";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

interface RulesAcceptanceSheetProps {
  gathering: PublicGathering;
  onClose: () => void;
}

export function RulesAcceptanceSheet({ gathering, onClose }: RulesAcceptanceSheetProps) {
  const { t } = useTranslation();
  const { id, rules, rulesVersion } = gathering;
  const acceptRules = useAcceptRules(id);
  const rulesCheckbox = useRulesCheckbox(rulesVersion);

  return (
    <Sheet title={t("gatherings.newRules.title")} onClose={onClose}>
      <HouseRules rules={rules} />
      <Checkbox {...rulesCheckbox} />
      {acceptRules.error && (
        <Callout tone="danger" icon="alert-circle" message={describeError(acceptRules.error)} />
      )}
      <Button
        label={t("common.done")}
        isDisabled={!rulesCheckbox.isChecked}
        isBusy={acceptRules.isPending}
        onPress={() => acceptRules.mutate(rulesVersion, { onSuccess: onClose })}
      />
      {!rulesCheckbox.isChecked && (
        <Text variant="caption" color="textMuted" align="center">
          {t("gatherings.newRules.acceptFirst")}
        </Text>
      )}
    </Sheet>
  );
}
