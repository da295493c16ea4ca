import { useTranslation } from "react-i18next";

import { useServerNow } from "@/hooks/useServerNow";
import type { SafetyPlanDetail } from "@/services/generated/api";
import { openSmsComposer } from "@/services/telephony";

import { formatPlanTime } from "./countdown";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";

export function PlanDetailsCard({ plan }: { plan: SafetyPlanDetail }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { contactName, contactPhone, description, location, url } = plan;
  const isArmed = plan.state === "armed";
  const message = isArmed
    ? t("safety.plan.shareMessage", { contactName, time: formatPlanTime(plan.alertAt, now), url })
    : t("safety.alert.helpMessage", { description, location, url });

  return (
    <Card padding="md">
      <ListRow
        icon="map-pin"
        title={description}
        subtitle={`${location} · ${formatPlanTime(plan.startAt, now)}`}
      />
      <ListRow
        icon="send"
        title={t("safety.plan.contact", { contactName })}
        subtitle={contactPhone}
      >
        <Button
          label={t("safety.plan.share")}
          tone="secondary"
          isCompact
          onPress={() => openSmsComposer(contactPhone, message)}
        />
      </ListRow>
    </Card>
  );
}
