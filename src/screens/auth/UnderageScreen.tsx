import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useSessionStore } from "@/stores/session.store";

export function UnderageScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.appName")}>
      <ScrollBody>
        <EmptyState
          scene="closedDoor"
          title={t("auth.underage.title")}
          message={t("auth.underage.message")}
        >
          <Button
            label={t("auth.underage.dismiss")}
            tone="secondary"
            onPress={() => useSessionStore.setState({ endReason: null })}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
