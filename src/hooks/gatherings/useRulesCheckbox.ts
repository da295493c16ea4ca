import { useState } from "react";
import { useTranslation } from "react-i18next";

/** Returns the props of the checkbox. It unticks when the rules change while it is shown. */
export function useRulesCheckbox(rulesVersion: number) {
  const { t } = useTranslation();
  const [acceptedVersion, setAcceptedVersion] = useState<number | null>(null);
  return {
    label: t("gatherings.request.accept"),
    isChecked: acceptedVersion === rulesVersion,
    onChange: (isChecked: boolean) => setAcceptedVersion(isChecked ? rulesVersion : null),
  };
}
