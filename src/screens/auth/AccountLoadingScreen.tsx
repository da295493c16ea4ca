import { useTranslation } from "react-i18next";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useAccount } from "@/hooks/profile/useAccount";

/** Shown between signing in and the first reply about the account. */
export function AccountLoadingScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.appName")}>
      <QueryView query={useAccount()}>{() => null}</QueryView>
    </Screen>
  );
}
