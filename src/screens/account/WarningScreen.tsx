import { useTranslation } from "react-i18next";

import { ModeratorNote } from "@/components/account/ModeratorNote";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useAcknowledgeWarning } from "@/hooks/account/useAccountActions";
import type { ScreenProps } from "@/navigation/params";

export function WarningScreen({ route, navigation }: ScreenProps<"Warning">) {
  const { t } = useTranslation();
  const acknowledge = useAcknowledgeWarning();
  // Closes offline too. The warning is then shown again at the next launch.
  const footer = (
    <Button
      label={t("account.warned.action")}
      isBusy={acknowledge.isPending}
      onPress={() => acknowledge.mutate(undefined, { onSettled: () => navigation.goBack() })}
    />
  );

  return (
    <Screen title={t("common.appName")}>
      <ScrollBody footer={footer}>
        <EmptyState
          scene="letter"
          title={t("account.warned.title")}
          message={t("account.warned.message")}
        />
        <ModeratorNote reason={route.params.reason} />
      </ScrollBody>
    </Screen>
  );
}
