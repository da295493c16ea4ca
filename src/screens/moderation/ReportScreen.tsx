import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ReportForm } from "@/components/moderation/ReportForm";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import type { ScreenProps } from "@/navigation/params";

export function ReportScreen({ navigation, route }: ScreenProps<"Report">) {
  const { t } = useTranslation();
  const { isBlocked = false, ...subject } = route.params;
  const [result, setResult] = useState<{ hasBlocked: boolean } | null>(null);

  return (
    <Screen title={t("moderation.report.title")}>
      {result ? (
        <ScrollBody>
          <EmptyState
            scene="letter"
            title={t("moderation.report.sentTitle")}
            message={
              result.hasBlocked
                ? t("moderation.report.sentAndBlockedMessage", { alias: subject.alias })
                : t("moderation.report.sentMessage")
            }
          >
            <Button label={t("common.done")} onPress={navigation.goBack} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <ReportForm subject={subject} canBlock={!isBlocked} onSent={setResult} />
      )}
    </Screen>
  );
}
